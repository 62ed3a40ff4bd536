/** On the web, Metro resolves an asset import to its URL. */
declare module '*.wasm' {
  const url: string;
  export default url;
}
