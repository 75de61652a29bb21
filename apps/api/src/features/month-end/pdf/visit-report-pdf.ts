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
import type { Issuer } from './print-format';
import { INK, PAGE, STYLES } from './print-theme';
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
  signatures: { en: 'Signatures', fr: 'Signatures' },
  unsigned: { en: 'Not signed', fr: 'Non signé' },
} satisfies Record<string, Wording>;

const MOMENTS: Record<VisitMoment, Wording> = {
  travellingAt: { en: 'Set out', fr: 'Départ' },
  onsiteAt: { en: 'Arrived', fr: 'Arrivée' },
  workingAt: { en: 'Work started', fr: 'Début du travail' },
  endedAt: { en: 'Finished', fr: 'Fin' },
};

const PHOTO = { columns: 3, height: 122, pixels: 1000 };
const SIGNATURE_HEIGHT = 90;

interface VisitReportContent {
  issuer: Issuer;
  visit: VisitFacts;
  report: VisitReport;
  /** The attachments that have arrived, by id. */
  files: Map<string, Uint8Array>;
}

type Picture = ReportAttachment & { image: Buffer | undefined };
type Fact = [label: Wording, value: string | null];

/** Photos are shrunk so that a report with ten of them still goes by mail. */
async function withImage(attachment: ReportAttachment, bytes: Uint8Array | undefined): Promise<Picture> {
  const image =
    bytes &&
    (await sharp(bytes)
      .resize(PHOTO.pixels, PHOTO.pixels, { fit: 'inside', withoutEnlargement: true })
      .toBuffer());
  return { ...attachment, image };
}

function printFacts(printer: Printer, columns: number, facts: Fact[]): void {
  printer.grid(
    facts.flatMap(([label, value]) => (value ? { label: printer.format.say(label), value } : [])),
    columns,
    ({ label, value }, width) =>
      printer.heightOf(label, STYLES.label, width) + printer.heightOf(value, STYLES.body, width),
    ({ label, value }, { x, y, width }) => {
      printer.write(label, STYLES.label, { x, y, width });
      printer.write(value, STYLES.body, { x, width });
    },
  );
}

function printVisit(printer: Printer, visit: VisitFacts): void {
  const { say, moment, duration } = printer.format;
  const { onsiteAt, endedAt, outcome, slaDueAt } = visit;
  printFacts(printer, 2, [
    [LABELS.client, visit.clientName],
    [LABELS.contract, visit.contractName],
    [LABELS.site, `${visit.siteLabel}\n${visit.siteAddress}`],
    [LABELS.service, visit.serviceName],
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

function printAnswer(
  printer: Printer,
  label: string,
  value: VisitReport['values'][string] | undefined,
): void {
  const { say, number } = printer.format;
  printLabel(printer, label, STYLES.body.size);
  if (typeof value === 'boolean') printer.write(say(value ? WORDS.yes : WORDS.no), STYLES.body);
  else if (typeof value === 'number') printer.write(number(value), STYLES.body);
  else if (typeof value === 'string' && value !== '') printer.write(value, STYLES.body);
  else printer.write(say(WORDS.unanswered), { ...STYLES.body, color: INK.subtle });
  printer.pdf.y += PAGE.gap;
}

function printPhotos(printer: Printer, label: string, photos: Picture[]): void {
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

function printSignatures(printer: Printer, fields: TemplateField[], pictures: Picture[]): void {
  const { pdf, format } = printer;
  const signatures = fields.map(({ key, label }) => {
    const signed = pictures.find(({ fieldKey }) => fieldKey === key);
    return { label, image: signed?.image, name: signed?.signerName ?? format.say(WORDS.unsigned) };
  });
  const frameWidth = (SIGNATURE_HEIGHT * SIGNATURE_BOX.width) / SIGNATURE_BOX.height;
  printer.heading(format.say(WORDS.signatures), SIGNATURE_HEIGHT + 5 * PAGE.gap);
  printer.grid(
    signatures,
    2,
    ({ label, name }, width) =>
      printer.heightOf(label, STYLES.label, width) +
      printer.heightOf(name, STYLES.body, width) +
      SIGNATURE_HEIGHT +
      3,
    ({ label, name, image }, { x, y, width }) => {
      printer.write(label, STYLES.label, { x, y, width });
      printer.write(name, STYLES.body, { x, width });
      const top = pdf.y + 3;
      if (image) pdf.image(image, x, top, { fit: [frameWidth, SIGNATURE_HEIGHT] });
      pdf.roundedRect(x, top, frameWidth, SIGNATURE_HEIGHT, 4).lineWidth(0.8).stroke(INK.line);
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

  printer.banner(say(WORDS.title, { number: visit.number }), `${visit.serviceName} · ${visit.siteLabel}`);
  printVisit(printer, visit);
  printer.heading(report.template?.name ?? say(WORDS.report));
  for (const { key, label } of fields.filter((field) => !signatureFields.includes(field))) {
    const photos = pictures.filter(({ fieldKey }) => fieldKey === key);
    if (photos.length > 0) printPhotos(printer, label, photos);
    else printAnswer(printer, label, report.values[key]);
  }
  if (report.notes !== '' || fields.length === 0) printAnswer(printer, say(WORDS.notes), report.notes);
  if (signatureFields.length > 0) printSignatures(printer, signatureFields, pictures);
  return printer.finish();
}
