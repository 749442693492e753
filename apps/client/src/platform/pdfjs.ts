import type * as Pdfjs from 'pdfjs-dist';

let loading: Promise<typeof Pdfjs> | undefined;

/** For the web only. The build copies pdf.js beside the app, so that it is fetched with the first PDF and not before. */
export function loadPdfjs(): Promise<typeof Pdfjs> {
  loading ??= new Promise((resolve, reject) => {
    const script = Object.assign(document.createElement('script'), {
      type: 'module',
      src: '/pdfjs/pdf.min.mjs',
    });
    script.onload = () => {
      const { pdfjsLib } = globalThis as { pdfjsLib?: typeof Pdfjs };
      if (!pdfjsLib) return reject(new Error('This browser cannot run pdf.js'));
      pdfjsLib.GlobalWorkerOptions.workerSrc = '/pdfjs/pdf.worker.min.mjs';
      resolve(pdfjsLib);
    };
    script.onerror = () => {
      loading = undefined;
      script.remove();
      reject(new Error('pdf.js did not load'));
    };
    document.head.append(script);
  });
  return loading;
}
