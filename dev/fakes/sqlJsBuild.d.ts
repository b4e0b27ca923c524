declare module 'sql.js/dist/sql-asm-memory-growth.js' {
  export { default } from 'sql.js';
}

declare module 'sql.js/dist/sql-wasm-browser.wasm' {
  const asset: string;
  export default asset;
}
