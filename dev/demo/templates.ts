import type { FieldType, ReportValue, TemplateField } from '@roundbook/domain';
import type { ServiceName } from './catalogue';

/** With the answers that the demo's technicians choose from. */
export type DemoField = TemplateField & { answers: ReportValue[] };

function field(key: string, label: string, type: FieldType, answers: ReportValue[] = []): DemoField {
  return {
    key,
    label,
    type,
    answers,
    required: type !== 'photo',
    options: type === 'choice' ? answers.map(String) : [],
  };
}

const PROOF = [
  field('photos', 'Photos of the work', 'photo'),
  field('signature', 'Customer’s signature', 'signature'),
];

/** The first is the company's default. */
export const TEMPLATES: { name: string; service?: ServiceName; fields: DemoField[] }[] = [
  {
    name: 'Standard visit',
    fields: [
      field('work', 'Work carried out', 'text', [
        'Checked the installation and tightened two loose terminals.',
        'Replaced the faulty unit and tested it with the site manager.',
        'Cleaned, tested and labelled the equipment. Nothing to report.',
      ]),
      field('condition', 'State of the equipment', 'choice', ['Good', 'Worn', 'To be replaced']),
      field('followUp', 'Another visit is needed', 'bool', [false, false, false, true]),
      ...PROOF,
    ],
  },
  {
    name: 'Cold room log',
    service: 'Cold room service',
    fields: [
      field('before', 'Temperature on arrival (°C)', 'number', [6.5, 7.2, 8]),
      field('after', 'Temperature on leaving (°C)', 'number', [2.5, 3, 3.4]),
      field('leak', 'Leak found', 'bool', [false, false, true]),
      field('refrigerant', 'Refrigerant', 'choice', ['R290', 'R744', 'R449A']),
      ...PROOF,
    ],
  },
  {
    name: 'Fibre acceptance',
    service: 'Fibre installation',
    fields: [
      field('serial', 'Serial number of the terminal', 'text', ['LMN-20418-C', 'LMN-20977-A', 'LMN-21340-F']),
      field('loss', 'Optical loss (dB)', 'number', [0.3, 0.4, 0.7]),
      field('speedTest', 'Speed test passed', 'bool', [true]),
      ...PROOF,
    ],
  },
];
