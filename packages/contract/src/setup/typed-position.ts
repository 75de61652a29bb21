import { isMapLink, parsePosition } from '@roundbook/domain';
import { z } from 'zod';
import { position, text } from '../primitives';
import { says, type Wording } from '../validation';

const NOT_A_POSITION: Wording = {
  en: 'Enter a latitude and a longitude, such as 48.8584, 2.2945, or paste a maps link',
  fr: 'Saisissez une latitude et une longitude, comme 48,8584 2,2945, ou collez un lien de carte',
};

const LINK_WITHOUT_POSITION: Wording = {
  en: 'This link holds no coordinates. Open it, then copy the full address from the browser',
  fr: 'Ce lien ne contient pas de coordonnées. Ouvrez-le, puis copiez l’adresse complète du navigateur',
};

/** A position, or what someone typed or pasted for one. Blank means none. */
export const typedPosition = z
  .union([position, text()])
  .nullable()
  .transform((typed, context) => {
    if (typeof typed !== 'string') return typed;
    const parsed = parsePosition(typed);
    if (typed && !parsed)
      context.addIssue({
        code: 'custom',
        ...says(isMapLink(typed) ? LINK_WITHOUT_POSITION : NOT_A_POSITION),
      });
    return parsed;
  });
