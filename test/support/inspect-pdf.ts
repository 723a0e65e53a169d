import { inflateSync } from 'node:zlib';

interface PdfSummary {
  pages: { widthPt: number; heightPt: number }[];
  fontNames: Set<string>;
  /** The characters that are drawn as a glyph of their own, according to the ToUnicode maps. */
  drawnCharacters: string[];
}

const MEDIA_BOX = /\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g;
const FONT_NAME = /\/FontName \/[A-Z]{6}\+(\S+)/g;
const DEFLATED_STREAM = /\/FlateDecode[^>]*>> stream\n(.*?)\nendstream/gs;
// A line is `<glyph> <character>` or `<first glyph> <last glyph> <first character>`.
const GLYPH_MAPPING = /^<(\w+)> (?:<(\w+)> )?<(\w{4})>$/gm;

function listMappedCharacters(stream: string): string[] {
  return [...stream.matchAll(GLYPH_MAPPING)].flatMap(([, first, last = first, character]) => {
    const length = parseInt(last, 16) - parseInt(first, 16) + 1;
    return Array.from({ length }, (_, offset) =>
      String.fromCharCode(parseInt(character, 16) + offset),
    );
  });
}

/** Reads a PDF as Chromium writes it. It is not a general PDF parser. */
export function inspectPdf(pdf: Buffer): PdfSummary {
  const source = pdf.toString('latin1');
  return {
    pages: [...source.matchAll(MEDIA_BOX)].map(([, width, height]) => ({
      widthPt: Math.round(Number(width)),
      heightPt: Math.round(Number(height)),
    })),
    fontNames: new Set([...source.matchAll(FONT_NAME)].map(([, name]) => name)),
    drawnCharacters: [...source.matchAll(DEFLATED_STREAM)]
      .map(([, bytes]) => inflateSync(Buffer.from(bytes, 'latin1')).toString('latin1'))
      .flatMap(listMappedCharacters),
  };
}
