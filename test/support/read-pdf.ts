import { inflateSync } from 'node:zlib';

function captures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

function codesIn(hex: string): number[] {
  return captures(hex, /([\da-f]{4})/g).map((code) => parseInt(code, 16));
}

/** The lines of text and the number of pictures in a PDF as pdfkit writes one. */
export function readPdf({ bytes }: { bytes: Uint8Array }): { lines: string[]; pictures: number } {
  const file = Buffer.from(bytes).toString('latin1');
  const objects = new Map(
    [...file.matchAll(/^(\d+) 0 obj\n(.*?)\nendobj$/gms)].map(([, id, body]) => [id, body]),
  );
  const linked = (from: string, name: string): string[] =>
    captures(from, new RegExp(`/${name} (\\d+) 0 R`, 'g')).map((id) => objects.get(id)!);
  const inflated = (object: string): string =>
    inflateSync(Buffer.from(captures(object, /stream\n(.*)\nendstream/gs)[0], 'latin1')).toString();

  function lettersOf(font: string): string[] {
    const [table] = linked(linked(file, font)[0], 'ToUnicode').map(inflated);
    return captures(captures(table, /\[(.*?)\]/gs).join(), /<(.*?)>/g).map((hex) =>
      String.fromCharCode(...codesIn(hex)),
    );
  }

  const pages = linked(file, 'Contents').map(inflated).join();
  const lines = [...pages.matchAll(/\/(F\d+) [\d.]+ Tf(.*?)ET/gs)].map(([, font, shown]) => {
    const letters = lettersOf(font);
    return captures(shown, /<(.*?)>/g)
      .flatMap(codesIn)
      .map((glyph) => letters[glyph])
      .join('');
  });
  return { lines, pictures: captures(pages, /\/(I\d+) Do/g).length };
}
