import BookOpen from 'lucide-react-native/icons/book-open';
import Gauge from 'lucide-react-native/icons/gauge';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Search from 'lucide-react-native/icons/search';
import Wrench from 'lucide-react-native/icons/wrench';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DtcDefinition} from '../../models/engine-codes/dtc-definition';
import {hasConflictingMeanings} from '../../models/engine-codes/dtc-format';
import {getDtcGuide} from '../../services/reference/dtc-catalogue';
import {AppText} from '../common/AppText';
import {Notice} from '../common/Notice';
import {GlossaryCard} from './GlossaryCard';
import {GuideList} from './GuideList';
import {GuideSection} from './GuideSection';
import {SeverityCard} from './SeverityCard';

interface RepairGuideProps {
  definition: DtcDefinition;
}

export function RepairGuide({definition}: RepairGuideProps): ReactElement {
  const {t} = useTranslation();
  const guide = getDtcGuide(definition);
  return (
    <>
      <SeverityCard
        severity={guide.severity}
        drivingAdvice={guide.drivingAdvice}
      />
      {hasConflictingMeanings(definition.code) && (
        <Notice message={t('engineCodes.guide.conflictingMeanings')} />
      )}
      <GuideSection icon={BookOpen} title={t('engineCodes.guide.summary')}>
        <AppText>{guide.summary}</AppText>
        <GlossaryCard description={definition.description} />
      </GuideSection>
      {guide.isGeneral && (
        <Notice
          title={t('engineCodes.guide.generalTitle')}
          message={t('engineCodes.guide.generalMessage')}
        />
      )}
      <GuideSection icon={Search} title={t('engineCodes.guide.causes')}>
        <GuideList items={guide.causes} />
      </GuideSection>
      {guide.tuningNote !== undefined && (
        <GuideSection icon={Gauge} title={t('engineCodes.guide.tuningNote')}>
          <AppText>{guide.tuningNote}</AppText>
        </GuideSection>
      )}
      <GuideSection icon={ListChecks} title={t('engineCodes.guide.steps')}>
        {guide.safetyWarning !== undefined && (
          <Notice
            tone="warning"
            title={t('engineCodes.guide.safetyWarning')}
            message={guide.safetyWarning}
          />
        )}
        <GuideList items={guide.steps} isNumbered />
      </GuideSection>
      <GuideSection icon={Wrench} title={t('engineCodes.guide.solutions')}>
        <GuideList items={guide.solutions} />
      </GuideSection>
      <AppText variant="caption" color="secondaryText">
        {t('engineCodes.guide.disclaimer')}
      </AppText>
    </>
  );
}
