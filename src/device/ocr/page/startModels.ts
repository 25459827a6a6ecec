import type { Block } from '@/device/ocr/page/grey';
import { toPgm } from '@/device/ocr/page/grey';
import type { Line } from '@/device/ocr/page/linesOf';
import { linesOf } from '@/device/ocr/page/linesOf';

interface Tesseract {
  Init: (folder: string, language: string, engine: number) => number;
  SetVariable: (name: string, value: string) => boolean;
  SetImageFile: (orientation: number, angle: number) => number;
  Recognize: (monitor: null) => number;
  GetTSVText: (page: number) => string;
  Clear: () => void;
}

declare const TesseractCore: (options: object) => Promise<{
  FS: { writeFile: (path: string, bytes: Uint8Array) => void };
  TessBaseAPI: new () => Tesseract;
}>;

export type Report = (share: number) => void;

/** Tesseract in one language. */
export interface Model {
  read: (block: Block, report?: Report) => Line[];
  /** How much less sure it has lately been than the best. */
  behind: number;
}

/** The English model, which comes first, is this much surer than the others of the same right answer. */
const ENGLISH_BIAS = 3;
const LSTM_ONLY = 1;
const OTSU = '0';
/** Follows uneven light. */
const SAUVOLA = '2';
/** One block of text, one line taken as it is, or a page that may have columns. */
const SEGMENTATION = { lines: '6', 'raw line': '13', photo: '3' };

export const startModels = async (
  wasm: BufferSource,
  languageData: Uint8Array[],
  onError: (error: unknown) => void,
): Promise<Model[]> => {
  let onShare: Report | undefined;
  const { FS, TessBaseAPI } = await TesseractCore({
    instantiateWasm: (
      imports: WebAssembly.Imports,
      receive: (instance: WebAssembly.Instance) => void,
    ) =>
      void WebAssembly.instantiate(wasm, imports)
        .then(({ instance }) => receive(instance))
        .catch(onError),
    printErr: () => undefined,
    TesseractProgress: (percent: number) => onShare?.(percent / 100),
  });
  return languageData.map((data, index) => {
    const tesseract = new TessBaseAPI();
    FS.writeFile('/model.traineddata', data);
    if (tesseract.Init('/', 'model', LSTM_ONLY))
      throw new Error('the language data is damaged.');
    tesseract.SetVariable('user_defined_dpi', '300');
    const read: Model['read'] = ({ kind, image }, report) => {
      onShare = report;
      FS.writeFile('/input', toPgm(image));
      tesseract.SetVariable('tessedit_pageseg_mode', SEGMENTATION[kind]);
      tesseract.SetVariable(
        'thresholding_method',
        kind === 'photo' ? SAUVOLA : OTSU,
      );
      if (tesseract.SetImageFile(1, 0) || tesseract.Recognize(null))
        throw new Error('the reader refused the image.');
      const lines = linesOf(tesseract.GetTSVText(0));
      tesseract.Clear();
      if (index === 0)
        for (const word of lines.flatMap(({ words }) => words))
          word.confidence -= ENGLISH_BIAS;
      return lines;
    };
    return { read, behind: 0 };
  });
};
