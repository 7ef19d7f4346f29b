import ListChecks from 'lucide-react-native/icons/list-checks';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getDtcScope} from '../../models/engine-codes/dtc-format';
import {AppText} from '../common/AppText';
import {Notice} from '../common/Notice';
import {GuideList} from './GuideList';
import {GuideSection} from './GuideSection';

export function UnknownCodeHelp({code}: {code: string}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <AppText>
        {t(`engineCodes.scopes.${getDtcScope(code)}.explanation`)}
      </AppText>
      <Notice
        tone="warning"
        title={t('engineCodes.unknown.severityTitle')}
        message={t('engineCodes.unknown.severityMessage')}
      />
      <GuideSection icon={ListChecks} title={t('engineCodes.guide.steps')}>
        <GuideList
          isNumbered
          items={[
            t('engineCodes.unknown.recordStep'),
            t('engineCodes.unknown.lookUpStep', {code}),
            t('engineCodes.unknown.otherCodesStep'),
          ]}
        />
      </GuideSection>
    </>
  );
}
