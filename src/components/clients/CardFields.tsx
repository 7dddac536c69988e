import type {ReactNode} from 'react';
import {type Control, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {CardDetails, CardField} from '../../domain/clients/details';
import {guessShortName} from '../../domain/names';
import {Card} from '../common/Card';
import {FormSwitch} from '../common/FormSwitch';
import {FormTextField} from '../common/FormTextField';
import {Section} from '../common/Section';

type Props = {
  control: Control<CardDetails, unknown, CardDetails>;
  isNew: boolean;
  onSubmit: () => void;
  /** Shown under the name and the number. */
  notice: ReactNode;
};

export function CardFields({control, isNew, onSubmit, notice}: Props) {
  const {t} = useTranslation('clients');
  const [fullName, phone] = useWatch({control, name: ['fullName', 'phone']});
  const bind = (name: CardField) => ({
    control,
    name,
    label: t(`fields.${name}`),
  });
  // Autofill would offer the user's own name and number.
  const line = {onSubmit, autoComplete: 'off', autoCorrect: false} as const;

  return (
    <>
      <Section title={t('form.contact')}>
        <Card>
          <FormTextField
            {...bind('fullName')}
            {...line}
            autoFocus={isNew}
            autoCapitalize="words"
            placeholder={t('form.nameExample')}
          />
          <FormTextField
            {...bind('phone')}
            {...line}
            inputMode="tel"
            placeholder={t('form.phoneExample')}
          />
          {notice}
          <FormTextField
            {...bind('email')}
            {...line}
            inputMode="email"
            autoCapitalize="none"
          />
          <FormTextField
            {...bind('shortName')}
            {...line}
            autoCapitalize="words"
            placeholder={guessShortName(fullName)}
            hint={t('form.shortNameHint')}
          />
        </Card>
      </Section>
      <Section title={t('form.memory')}>
        <Card>
          <FormTextField
            {...bind('warning')}
            icon="alert-outline"
            hint={t('form.warningHint')}
            onSubmit={onSubmit}
          />
          <FormTextField
            {...bind('preferences')}
            multiline
            placeholder={t('form.preferencesExample')}
          />
          <FormTextField {...bind('notes')} multiline />
        </Card>
      </Section>
      <Section
        title={t('form.rules')}
        hint={phone ? t('form.rulesHint') : undefined}>
        <Card>
          <FormSwitch {...bind('smsOptIn')} hint={t('form.smsHint')} />
          <FormSwitch {...bind('barredOnline')} hint={t('form.barHint')} />
        </Card>
      </Section>
    </>
  );
}
