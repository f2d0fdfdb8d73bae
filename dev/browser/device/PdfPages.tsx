import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import {useEffect, useEffectEvent, useState} from 'react';
import {ScrollView} from 'react-native';
import {Spinner} from '../../../src/components/Loaded';
import type {PdfViewProps} from '../../../src/device/views';

async function drawPages(url: string): Promise<string[]> {
  const pdfjs = await import('pdfjs-dist');
  pdfjs.GlobalWorkerOptions.workerSrc = workerUrl;
  const pdf = await pdfjs.getDocument(url).promise;
  const images: string[] = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const viewport = page.getViewport({scale: 1.5});
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    const canvasContext = canvas.getContext('2d') as CanvasRenderingContext2D;
    await page.render({canvasContext, viewport}).promise;
    images.push(canvas.toDataURL());
  }
  await pdf.destroy();
  return images;
}

export function PdfPages({uri, onError}: PdfViewProps) {
  const [pages, setPages] = useState<string[]>([]);
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    drawPages(uri).then(setPages, () => reportError());
  }, [uri]);
  return (
    <ScrollView tabIndex={0}>
      {pages.length === 0 && <Spinner />}
      {pages.map((page, index) => (
        <img key={index} src={page} alt={`Page ${index + 1}`} style={PAGE} />
      ))}
    </ScrollView>
  );
}

const PAGE = {width: '100%', marginBottom: 8};
