/** babel-plugin-inline-import replaces this import with the file's text. */
declare module 'gifenc/dist/gifenc.js' {
  const source: string;
  export default source;
}
