import dayjs from 'dayjs';
import type { ReactElement } from 'react';

import { Button } from '../../components/common';
import { FixProblemBanner } from '../../components/submit/FixProblemBanner';
import { InfoCard } from '../../components/submit/InfoCard';
import { useFieldFix } from '../../components/submit/useFieldFix';
import { selectDraftContext } from '../../state/drafts/draftsSlice';
import { useAppSelector } from '../../state/hooks';
import { formatTime } from '../../utils/format';

/** "I'm at the field": saves a fix for a home run that is entered later. */
export function FieldFixCard(): ReactElement {
    const { isLocating, problem, captureFix } = useFieldFix();
    const fix = useAppSelector(selectDraftContext).fieldFixes.find(({ capturedAt }) => dayjs().isSame(capturedAt, 'day'));

    const content = fix
        ? ({
              icon: 'map-marker-check',
              tone: 'success',
              title: `Check-in saved at ${formatTime(fix.capturedAt)}`,
              message: "It counts for today's home runs at this field, whenever you enter them.",
          } as const)
        : ({
              icon: 'map-marker-radius-outline',
              title: 'No time right now?',
              message: 'Check in while you are here and enter the home run tonight. It works without signal.',
          } as const);

    return (
        <InfoCard {...content}>
            {problem && <FixProblemBanner problem={problem} />}
            <Button
                variant="secondary"
                icon="crosshairs-gps"
                label={fix ? "I'm at another field" : "I'm at the field"}
                busy={isLocating}
                onPress={() => void captureFix()}
            />
        </InfoCard>
    );
}
