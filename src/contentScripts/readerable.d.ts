declare module '@mozilla/readability/Readability-readerable' {
    export { isProbablyReaderable as default } from '@mozilla/readability';
}
