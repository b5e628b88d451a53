declare module '*.otf' {
  const assetId: number;
  // eslint-disable-next-line import/no-default-export -- Metro exports an asset as the default.
  export default assetId;
}
