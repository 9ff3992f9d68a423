import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RichText } from '@/components/text/RichText';
import { AppText, type ColorName } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { colors, radius, space } from '@/constants/theme';
import type { WorkingCheck } from '@/lib/ai/replies';
import type { Cause } from '@/lib/schedule/session';

import { AnswerPart } from './AnswerPart';

const VERDICT_ICONS: Record<WorkingCheck['verdict'], { name: IconName; color: ColorName }> = {
  mistake: { name: 'close', color: 'wrong' },
  sound: { name: 'check', color: 'correct' },
  unfinished: { name: 'pen', color: 'unsure' },
  unreadable: { name: 'question', color: 'textSecondary' },
};

export interface CauseProps {
  /** The cause that is noted for this working now. */
  cause?: Cause | null;
  /** The learner confirmed the cause that the check proposes. */
  onCause?(cause: Cause): void;
}

export function CheckAnswer({ check, cause, onCause }: CauseProps & { check: WorkingCheck }) {
  const { t } = useTranslation();
  const proposed = check.cause;
  const isNoted = proposed === cause;

  return (
    <>
      <Panel style={styles.panel}>
        <View style={styles.verdict}>
          <Icon size={24} {...VERDICT_ICONS[check.verdict]} />
          <AppText variant="strong" role="heading" style={styles.verdictText}>
            {t(`ai.check.verdicts.${check.verdict}`)}
          </AppText>
        </View>
        <RichText text={check.summary} tone="dark" />
        {check.wrongStep !== '' && (
          <View style={styles.wrongStep}>
            <AnswerPart color="wrong" title={t('ai.check.wrongStep')} text={check.wrongStep} />
          </View>
        )}
        <AnswerPart title={t('ai.check.reason')} text={check.reason} />
        <AnswerPart title={t('ai.check.nextStep')} text={check.nextStep} />
      </Panel>
      {proposed && (
        <Banner
          icon={isNoted ? 'check' : 'flag'}
          message={t(isNoted ? 'ai.check.causeNoted' : 'ai.check.causeProposed', {
            cause: t(`common.causes.${proposed}`),
          })}
          action={
            onCause && !isNoted
              ? {
                  variant: 'primary',
                  label: t('ai.check.confirmCause'),
                  onPress: () => onCause(proposed),
                }
              : undefined
          }
        />
      )}
      <AppText variant="caption" color="textMuted">
        {t('ai.check.yourCall')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.lg },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  verdictText: { flex: 1 },
  wrongStep: { padding: space.lg, borderRadius: radius.control, backgroundColor: colors.wrongSoft },
});
