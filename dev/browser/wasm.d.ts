declare module '*.wasm' {
  /** The bundler's asset ID. */
  const assetId: number;
  export default assetId;
}
