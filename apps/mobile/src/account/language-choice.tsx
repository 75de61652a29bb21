import { LANGUAGES, type Language } from '@roundbook/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, Segmented, Sheet } from '@/components/kit';
import { chooseLanguage } from '@/stores/language';

/** Each in its own words, for someone who cannot read the current one. */
const NAMES: Record<Language, string> = { en: 'English', fr: 'Français' };
const OPTIONS = LANGUAGES.map((value) => ({ value, label: NAMES[value] }));

export function LanguageRow(): ReactNode {
  const { t, i18n } = useTranslation('shell');
  const [open, setOpen] = useState(false);
  const language = i18n.language as Language;

  function choose(chosen: Language): void {
    setOpen(false);
    void chooseLanguage(chosen);
  }

  return (
    <>
      <ListRow
        icon="language"
        tone="neutral"
        title={t('more.language')}
        subtitle={NAMES[language]}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('more.language')} onClose={() => setOpen(false)}>
          <Segmented label={t('more.language')} options={OPTIONS} value={language} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}

export function OtherLanguages(): ReactNode {
  const { language } = useTranslation().i18n;
  return OPTIONS.filter(({ value }) => value !== language).map(({ value, label }) => (
    <Button
      key={value}
      compact
      variant="onDark"
      icon="language"
      label={label}
      onPress={() => chooseLanguage(value)}
    />
  ));
}
