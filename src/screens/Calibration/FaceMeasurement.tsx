import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  AppText,
  Card,
  Hero,
  ProgressBar,
  RingGauge,
  StatusPill,
  useChangeAnnouncement,
} from '../../components';
import type {CalibrationProgress} from '../../core/flightComputer/calibration.slice';
import {CALIBRATION_FACES} from '../../domain/flightComputer/calibrationFaces';
import {SPACING} from '../../theme';
import {FaceDrawing} from './FaceDrawing';
import {FaceGrid} from './FaceGrid';

interface FaceMeasurementProps {
  progress: Extract<CalibrationProgress, {step: 'measuring'}>;
  isPaused: boolean;
}

const MAX_DRAWING_SIZE = 170;

const PILLS = {
  oriented: {tone: 'good', icon: 'check-circle', label: 'In position'},
  misoriented: {
    tone: 'caution',
    icon: 'rotate-3d-variant',
    label: 'Turn it as shown',
  },
  still: {tone: 'good', icon: 'check-circle', label: 'Still'},
  moving: {tone: 'caution', icon: 'vibrate', label: 'Moving'},
} as const;

export const FaceMeasurement = ({progress, isPaused}: FaceMeasurementProps) => {
  const {faceIndex, isStill, isOriented} = progress;
  const faceFraction = isPaused ? 0 : progress.faceFraction;
  const face = CALIBRATION_FACES[faceIndex];
  const drawingSize = Math.min(
    useWindowDimensions().height / 5,
    MAX_DRAWING_SIZE,
  );
  useChangeAnnouncement(`${face?.title}. ${face?.instruction}`, {
    announceOnMount: true,
  });
  if (face === undefined) {
    return null;
  }
  return (
    <>
      <Hero
        gauge={
          <RingGauge
            progress={(faceIndex + faceFraction) / CALIBRATION_FACES.length}
            label="Position"
            value={`${faceIndex + 1} of ${CALIBRATION_FACES.length}`}
            caption={isPaused ? 'Paused' : undefined}
            isStale={isPaused}
          />
        }>
        <View style={styles.instruction}>
          <AppText variant="title" role="heading" align="center">
            {face.title}
          </AppText>
          <AppText color="textSecondary" align="center">
            {face.instruction}
          </AppText>
          <FaceDrawing face={face} size={drawingSize} isCentered />
        </View>
        <View style={styles.pills}>
          {isPaused ? (
            <StatusPill
              tone="unknown"
              icon="pause-circle"
              label="Paused: resumes by itself"
            />
          ) : (
            <>
              <StatusPill
                {...(isOriented ? PILLS.oriented : PILLS.misoriented)}
              />
              {/* A hand makes this flip several times a second. */}
              <StatusPill
                {...(isStill ? PILLS.still : PILLS.moving)}
                isSilent
              />
            </>
          )}
        </View>
        <ProgressBar
          progress={faceFraction}
          label={`Measuring ${face.title.toLowerCase()}`}
        />
      </Hero>
      <Card>
        <FaceGrid isCompact measuredCount={faceIndex} />
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  instruction: {alignItems: 'center', gap: SPACING.xs},
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
