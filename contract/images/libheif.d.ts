declare module 'libheif-js/wasm-bundle' {
  import type {MainModule} from 'libheif-js/libheif-wasm/libheif';

  const libheif: MainModule;
  export default libheif;
}
