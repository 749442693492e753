import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import type { PdfViewProps } from './pdf-view';
import { loadPdfjs } from './pdfjs';

const widestCanvas = 2000;
/** In pixels. An iPhone draws nothing on a larger canvas, as a long infographic would need. */
const largestCanvas = 4096 * 4096;
const forScreenReaders = {
  position: 'absolute',
  width: 1,
  height: 1,
  overflow: 'hidden',
  clipPath: 'inset(50%)',
} as const;

type TextChunk = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;

/** Not `getTextContent`, which loops over this stream with `for await`. Safari cannot. */
async function readText(page: PDFPageProxy): Promise<string> {
  const reader: ReadableStreamDefaultReader<TextChunk> = page.streamTextContent().getReader();
  const items: TextChunk['items'] = [];
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read())
    items.push(...chunk.value.items);
  return items.map((item) => ('str' in item ? item.str : '')).join(' ');
}

/** Drawn only while it is near the screen, so that a long PDF fits in a small phone's memory. */
function Page({
  pdf,
  number,
  onError,
}: {
  pdf: PDFDocumentProxy;
  number: number;
  onError(): void;
}): ReactNode {
  const frame = useRef<HTMLDivElement>(null);
  const canvas = useRef<HTMLCanvasElement>(null);
  const [isNear, setNear] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(8.5 / 11);
  const [text, setText] = useState('');
  const fail = useEffectEvent(onError);

  useEffect(() => {
    const watcher = new IntersectionObserver(
      (entries) => setNear(entries[entries.length - 1]?.isIntersecting ?? false),
      {
        root: frame.current?.parentElement,
        rootMargin: '100% 0px',
      },
    );
    if (frame.current) watcher.observe(frame.current);
    return () => watcher.disconnect();
  }, []);

  useEffect(() => {
    const target = canvas.current;
    if (!isNear || !target) return;
    let isWanted = true;
    const draw = async (): Promise<void> => {
      const page = await pdf.getPage(number);
      const { width, height } = page.getViewport({ scale: 1 });
      // At least twice the screen's detail, so that it stays sharp when she zooms in.
      const pixels = Math.min(widestCanvas, target.clientWidth * Math.max(2, devicePixelRatio));
      const scale = Math.min(pixels / width, Math.sqrt(largestCanvas / (width * height)));
      const viewport = page.getViewport({ scale });
      setAspectRatio(width / height);
      Object.assign(target, { width: viewport.width, height: viewport.height });
      await page.render({ canvas: target, viewport }).promise;
      // A page that is drawn stays, whether or not its text can be read.
      setText(await readText(page).catch(() => ''));
    };
    draw().catch(() => isWanted && fail());
    return () => {
      isWanted = false;
    };
  }, [isNear, pdf, number]);

  return (
    <div ref={frame} style={{ position: 'relative', aspectRatio, flexShrink: 0, background: 'white' }}>
      {isNear && <canvas ref={canvas} style={{ position: 'absolute', width: '100%', height: '100%' }} />}
      <p style={forScreenReaders}>
        Page {number} of {pdf.numPages}. {text}
      </p>
    </div>
  );
}

/** Chrome on Android cannot show a PDF in a frame, so pdf.js draws the pages. */
export function PdfView({ source, title, onError }: PdfViewProps): ReactNode {
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const fail = useEffectEvent(onError);

  useEffect(() => {
    let isWanted = true;
    // The worker takes over the bytes that it is given, so it gets a copy.
    const task = loadPdfjs().then(({ getDocument }) =>
      getDocument({
        data: source.slice(0),
        isEvalSupported: false,
        wasmUrl: '/pdfjs/wasm/',
        standardFontDataUrl: '/pdfjs/standard_fonts/',
      }),
    );
    task
      .then(({ promise }) => promise)
      .then(
        (loaded) => isWanted && setPdf(loaded),
        () => isWanted && fail(),
      );
    return () => {
      isWanted = false;
      task.then((started) => started.destroy()).catch(() => {});
    };
  }, [source]);

  if (!pdf) return <ActivityIndicator aria-label="Loading" style={{ flex: 1 }} />;
  return (
    <section
      aria-label={title}
      // biome-ignore lint/a11y/noNoninteractiveTabindex: it has to scroll by keyboard
      tabIndex={0}
      style={{
        position: 'absolute',
        inset: 0,
        display: 'flex',
        flexDirection: 'column',
        gap: 8,
        padding: 8,
        overflowY: 'auto',
      }}
    >
      {Array.from({ length: pdf.numPages }, (_, index) => index + 1).map((number) => (
        <Page key={number} pdf={pdf} number={number} onError={onError} />
      ))}
    </section>
  );
}
