import {getTheme} from '../../../../styles/theme';
import type {PaletteId} from '../../../../types/settings';
import type {Html} from './html';

const buildVariables = (paletteId: PaletteId, isDark: boolean): string =>
  Object.entries(getTheme(paletteId, isDark).colors)
    .map(([name, color]) => `--${name}:${color}`)
    .join(';');

const RULES = `
*{box-sizing:border-box}
body{margin:0;background:var(--background);color:var(--text);font:16px/1.45 system-ui,-apple-system,"Segoe UI",Roboto,sans-serif;overflow-wrap:anywhere}
a{color:var(--accent);text-decoration:none}
p a:hover,.details a:hover{text-decoration:underline}
h1,h2,p,figure,blockquote{margin:0}
.column{max-width:680px;margin:0 auto;padding:0 16px}
.site{position:sticky;top:0;z-index:1;background:var(--surface);border-bottom:1px solid var(--border)}
.site .column{display:flex;align-items:center;gap:4px;min-height:56px;white-space:nowrap}
.brand{margin-right:auto;font-size:18px;font-weight:700;color:var(--accent)}
.tab,.pager a{display:flex;align-items:center;justify-content:center;min-width:44px;min-height:44px;padding:0 12px;border-radius:10px;color:var(--textMuted);font-size:15px;font-weight:600}
.tab:hover,.pager a:hover,.collection:hover{background:var(--surfaceMuted)}
.tab[aria-current]{background:var(--accentSoft);color:var(--onAccentSoft)}
main.column{display:grid;grid-template-columns:minmax(0,1fr);gap:12px;padding-block:24px}
h1{font-size:26px;line-height:1.2}
.heading{margin-bottom:4px}
.muted{color:var(--textMuted);font-size:14px}
.post,.collection,.pager a{background:var(--surface);border:1px solid var(--border)}
.post{display:grid;grid-template-columns:minmax(0,1fr);gap:12px;padding:16px;border-radius:12px}
.author{display:flex;align-items:center;gap:10px}
.author h2{font-size:16px;font-weight:600}
.avatar{flex:none;display:grid;place-items:center;width:42px;height:42px;border-radius:50%;background:var(--accentSoft);color:var(--onAccentSoft);font-weight:700}
.text{white-space:pre-wrap;font-size:17px}
.gallery{display:grid;gap:4px;overflow:hidden;border-radius:10px}
.gallery.several{grid-template-columns:repeat(2,minmax(0,1fr))}
.several figure:last-child:nth-child(odd){grid-column:span 2}
figure{position:relative;min-width:0}
figure img,figure video,.blank{display:block;width:100%;height:auto;min-height:96px;max-height:560px;object-fit:contain;background:var(--surfaceMuted)}
figure video{min-height:180px;aspect-ratio:var(--ratio,16/9);background:var(--mediaBackground)}
.several img,.several .blank{height:100%;aspect-ratio:4/3;object-fit:cover}
.several video{height:100%;min-height:0;aspect-ratio:4/3}
.several figure:last-child:nth-child(odd) :is(img,video,.blank){aspect-ratio:2}
figcaption{position:absolute;top:8px;left:8px;padding:2px 8px;border-radius:6px;background:var(--scrim);color:var(--onScrim);font-size:12px;font-weight:600}
blockquote,.note{display:grid;grid-template-columns:minmax(0,1fr);gap:6px;padding:12px;border-radius:10px}
blockquote{border:1px solid var(--border)}
blockquote .text,.note .text{font-size:15px}
.note{gap:2px;background:var(--surfaceMuted)}
.labels,.details{display:flex;flex-wrap:wrap;align-items:center;gap:6px}
.details{justify-content:space-between}
.stars{margin-right:4px;color:var(--star);letter-spacing:1px}
.stars span{color:var(--inactive)}
.chip{padding:3px 10px;border-radius:8px;background:var(--surfaceMuted);color:var(--textMuted);font-size:13px;font-weight:500}
a.chip{background:var(--accentSoft);color:var(--onAccentSoft)}
.pager{display:flex;flex-wrap:wrap;justify-content:center;gap:6px;margin-top:8px}
.pager a{color:var(--text)}
.pager a[aria-current]{background:var(--accent);border-color:var(--accent);color:var(--onAccent)}
.steps a{flex:1;color:var(--accent)}
.collections{display:grid;grid-template-columns:repeat(auto-fill,minmax(140px,1fr));gap:12px}
.collection{overflow:hidden;border-radius:12px;color:var(--text)}
.collection div{padding:10px 12px}
.collection h2{font-size:16px;font-weight:600}
.cover{display:grid;place-items:center;width:100%;aspect-ratio:4/3;object-fit:cover;background:var(--accentSoft);color:var(--onAccentSoft);font-size:36px;font-weight:700}
footer.column{padding-bottom:32px;text-align:center}
`;

/** The user's palette, in the appearance of the browser. */
export const buildStyles = (paletteId: PaletteId): Html => ({
  markup: `:root{color-scheme:light dark;${buildVariables(paletteId, false)}}
@media (prefers-color-scheme:dark){:root{${buildVariables(paletteId, true)}}}${RULES}`,
});
