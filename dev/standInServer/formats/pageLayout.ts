const STYLE = `
  body {margin: 0; font: 15px/1.4 Inter, system-ui, sans-serif; color: #0f1419; background: #fff}
  header, article, form, main > p {padding: 14px 20px}
  header, article {border-bottom: 1px solid #e1e8ed}
  h1 {margin: 0; font-size: 20px}
  small {color: #536471}
  article {min-height: 110px}
  article p {margin: 4px 0 0}
  form, label {display: grid; gap: 6px}
  form {gap: 16px}
  input, button {min-height: 46px; padding: 0 12px; font: inherit; border: 1px solid #8899a6; border-radius: 6px}
  button {color: #fff; background: #0f1419; border-radius: 23px; font-weight: 600}
  [role=alert] {color: #b01c1c}`;

/** The visible part of a stand-in page. */
export const buildPageBody = (title: string, contentHtml: string): string =>
  `<meta name="viewport" content="width=device-width"><style>${STYLE}</style>
   <header><h1>${title}</h1><small>Stand-in for X, with invented content</small></header>
   <main>${contentHtml}</main>`;
