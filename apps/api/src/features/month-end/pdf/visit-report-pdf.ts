import type { ReportAttachment, VisitReport, Wording } from '@roundbook/contract';
import {
  meetsSla,
  minutesBetween,
  SIGNATURE_BOX,
  VISIT_MOMENTS,
  type TemplateField,
  type VisitMoment,
} from '@roundbook/domain';
import sharp from 'sharp';
import { LABELS, STATUS_LABELS } from '../exports/labels';
import type { VisitFacts } from '../review/review-items';
import type { Issuer, PrintFormat } from './print-format';
import { INK, PAGE, STYLES, type TextStyle } from './print-theme';
import { Printer } from './printer';

const WORDS = {
  title: { en: 'Intervention report #{{number}}', fr: 'Rapport d’intervention n°\u00a0{{number}}' },
  times: { en: 'Times', fr: 'Horaires' },
  onsite: { en: 'Time on site', fr: 'Temps sur site' },
  report: { en: 'Report', fr: 'Rapport' },
  notes: { en: 'Notes', fr: 'Notes' },
  yes: { en: 'Yes', fr: 'Oui' },
  no: { en: 'No', fr: 'Non' },
  unanswered: { en: 'Not answered', fr: 'Sans réponse' },
  photoPending: { en: 'Photo not received yet', fr: 'Photo pas encore reçue' },
  unsigned: { en: 'Not signed', fr: 'Non signé' },
} satisfies Record<string, Wording>;

const MOMENTS: Record<VisitMoment, Wording> = {
  travellingAt: { en: 'Set out', fr: 'Départ' },
  onsiteAt: { en: 'Arrived', fr: 'Arrivée' },
  workingAt: { en: 'Work started', fr: 'Début du travail' },
  endedAt: { en: 'Finished', fr: 'Fin' },
};

const PHOTO = { columns: 3, height: 122, pixels: 1000 };
const SIGNATURE = { columns: 3, height: 60 };
/** Consecutive answers of up to `maxLength` characters share a row. */
const SHORT_ANSWER = { columns: 3, maxLength: 30 };

interface VisitReportContent {
  issuer: Issuer;
  visit: VisitFacts;
  report: VisitReport;
  /** The attachments that have arrived, by id. */
  files: Map<string, Uint8Array>;
}

type Picture = ReportAttachment & { image: Buffer | undefined };
type Fact = [label: Wording, value: string | null];

interface LabelledText {
  label: string;
  text: string;
  style: TextStyle;
}

type Answer = LabelledText & { photos: Picture[] };

/** Photos are shrunk so that a report with ten of them still goes by mail. */
async function withImage(attachment: ReportAttachment, bytes: Uint8Array | undefined): Promise<Picture> {
  const image =
    bytes &&
    (await sharp(bytes)
      .resize(PHOTO.pixels, PHOTO.pixels, { fit: 'inside', withoutEnlargement: true })
      .toBuffer());
  return { ...attachment, image };
}

function printTextGrid(printer: Printer, columns: number, cells: LabelledText[]): void {
  printer.grid(
    cells,
    columns,
    ({ label, text, style }, width) =>
      printer.heightOf(label, STYLES.label, width) + printer.heightOf(text, style, width),
    ({ label, text, style }, { x, y, width }) => {
      printer.write(label, STYLES.label, { x, y, width });
      printer.write(text, style, { x, width });
    },
  );
}

function printFacts(printer: Printer, columns: number, facts: Fact[]): void {
  const cells = facts.flatMap(([label, text]) =>
    text ? { label: printer.format.say(label), text, style: STYLES.body } : [],
  );
  printTextGrid(printer, columns, cells);
}

function printVisit(printer: Printer, visit: VisitFacts): void {
  const { say, moment, duration } = printer.format;
  const { onsiteAt, endedAt, outcome, slaDueAt } = visit;
  printFacts(printer, 3, [
    [LABELS.client, visit.clientName],
    [LABELS.contract, visit.contractName],
    [LABELS.service, visit.serviceName],
    [LABELS.site, `${visit.siteLabel}\n${visit.siteAddress}`],
    [LABELS.technician, visit.technicianName],
    [LABELS.reference, visit.reference],
  ]);
  printer.heading(say(WORDS.times));
  printFacts(printer, 4, [
    ...VISIT_MOMENTS.map((step): Fact => [MOMENTS[step], visit[step] && moment(visit[step])]),
    [LABELS.status, outcome && say(STATUS_LABELS[outcome])],
    [WORDS.onsite, onsiteAt && endedAt && duration(minutesBetween(onsiteAt, endedAt))],
    [LABELS.slaDueAt, moment(slaDueAt)],
    [
      LABELS.slaMet,
      outcome === 'done' && endedAt ? say(meetsSla(endedAt, slaDueAt) ? WORDS.yes : WORDS.no) : null,
    ],
  ]);
}

function printLabel(printer: Printer, label: string, roomBelow: number): void {
  printer.makeRoom(printer.heightOf(label, STYLES.label) + roomBelow + PAGE.gap);
  printer.write(label, STYLES.label);
}

function formatValue(
  { say, number }: PrintFormat,
  value: VisitReport['values'][string] | undefined,
): Omit<LabelledText, 'label'> {
  const style = STYLES.body;
  if (typeof value === 'boolean') return { text: say(value ? WORDS.yes : WORDS.no), style };
  if (typeof value === 'number') return { text: number(value), style };
  if (typeof value === 'string' && value !== '') return { text: value, style };
  return { text: say(WORDS.unanswered), style: { ...style, color: INK.subtle } };
}

function printLongAnswer(printer: Printer, { label, text, style }: Answer): void {
  printLabel(printer, label, style.size);
  printer.write(text, style);
  printer.pdf.y += PAGE.gap;
}

function printPhotos(printer: Printer, { label, photos }: Answer): void {
  printLabel(printer, label, PHOTO.height);
  printer.pdf.y += 3;
  printer.grid(
    photos,
    PHOTO.columns,
    () => PHOTO.height,
    ({ image }, { x, y, width }) => {
      printer.pdf.rect(x, y, width, PHOTO.height).fill(INK.panel);
      if (image)
        printer.pdf.image(image, x, y, { fit: [width, PHOTO.height], align: 'center', valign: 'center' });
      else
        printer.write(printer.format.say(WORDS.photoPending), STYLES.cell, {
          x,
          y: y + PHOTO.height / 2 - 5,
          width,
          align: 'center',
        });
    },
  );
}

function printAnswers(printer: Printer, answers: Answer[]): void {
  let shortAnswers: Answer[] = [];
  for (const answer of answers) {
    if (answer.photos.length === 0 && answer.text.length <= SHORT_ANSWER.maxLength) {
      shortAnswers.push(answer);
      continue;
    }
    printTextGrid(printer, SHORT_ANSWER.columns, shortAnswers);
    shortAnswers = [];
    if (answer.photos.length > 0) printPhotos(printer, answer);
    else printLongAnswer(printer, answer);
  }
  printTextGrid(printer, SHORT_ANSWER.columns, shortAnswers);
}

function printSignatures(printer: Printer, fields: TemplateField[], pictures: Picture[]): void {
  const { pdf, format } = printer;
  const signatures = fields.map(({ key, label }) => {
    const signed = pictures.find(({ fieldKey }) => fieldKey === key);
    return { label, image: signed?.image, name: signed?.signerName ?? format.say(WORDS.unsigned) };
  });
  const frameWidth = (SIGNATURE.height * SIGNATURE_BOX.width) / SIGNATURE_BOX.height;
  printer.grid(
    signatures,
    SIGNATURE.columns,
    ({ label, name }, width) =>
      printer.heightOf(label, STYLES.label, width) +
      printer.heightOf(name, STYLES.body, width) +
      SIGNATURE.height +
      3,
    ({ label, name, image }, { x, y, width }) => {
      printer.write(label, STYLES.label, { x, y, width });
      printer.write(name, STYLES.body, { x, width });
      const top = pdf.y + 3;
      if (image) pdf.image(image, x, top, { fit: [frameWidth, SIGNATURE.height] });
      pdf.roundedRect(x, top, frameWidth, SIGNATURE.height, 4).lineWidth(0.8).stroke(INK.line);
    },
  );
}

export async function renderVisitReport({
  issuer,
  visit,
  report,
  files,
}: VisitReportContent): Promise<Uint8Array> {
  const pictures = await Promise.all(
    report.attachments.map((attachment) => withImage(attachment, files.get(attachment.id))),
  );
  const fields = report.template?.fields ?? [];
  const signatureFields = fields.filter(({ type }) => type === 'signature');
  const printer = new Printer(issuer);
  const { say } = printer.format;
  const answers = fields
    .filter(({ type }) => type !== 'signature')
    .map(({ key, label }) => ({
      label,
      ...formatValue(printer.format, report.values[key]),
      photos: pictures.filter(({ fieldKey }) => fieldKey === key),
    }));
  if (report.notes !== '' || fields.length === 0)
    answers.push({ label: say(WORDS.notes), ...formatValue(printer.format, report.notes), photos: [] });

  printer.banner(say(WORDS.title, { number: visit.number }), `${visit.serviceName} · ${visit.siteLabel}`);
  printVisit(printer, visit);
  printer.heading(report.template?.name ?? say(WORDS.report));
  printAnswers(printer, answers);
  printSignatures(printer, signatureFields, pictures);
  return printer.finish();
}
