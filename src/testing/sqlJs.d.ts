declare module 'sql.js/dist/sql-wasm-inline' {
  export { default } from 'sql.js';
}
