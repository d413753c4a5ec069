import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Paragraphs } from './article/Paragraphs';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Sheet } from './sheet/Sheet';

export function HelpButton({ title, text }: { title: string; text: string }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="help-circle" label={t('common.help')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Paragraphs text={text} />
          <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
