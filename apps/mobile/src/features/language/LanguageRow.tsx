import { LANGUAGE_NAMES, LANGUAGES } from '@field-agent/domain';
import Languages from 'lucide-react-native/icons/languages';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseLanguage, chosenLanguage, language } from '../../i18n';
import { reportError } from '../../phone/errors';
import { Choices } from '../../ui/Choices';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [chosen, setChosen] = useState(chosenLanguage);

  function choose(choice: string | null): void {
    setOpen(false);
    try {
      chooseLanguage(choice);
      setChosen(choice);
    } catch (error) {
      reportError(error);
    }
  }

  return (
    <>
      <ListRow
        glyph={Languages}
        caption={t('Language')}
        text={LANGUAGE_NAMES[language.get()]}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('Language')} onClose={() => setOpen(false)}>
          <Choices
            label={t('Language')}
            options={[
              { value: null, label: t('Same as the phone') },
              ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
            ]}
            value={chosen}
            onChange={choose}
          />
        </Sheet>
      )}
    </>
  );
}
