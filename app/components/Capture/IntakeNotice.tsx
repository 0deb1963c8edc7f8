import type {ReactElement} from 'react';
import {Notice} from '../../ui/Notice';
import {ImportSheet} from './ImportSheet';
import type {PhotoIntake} from './usePhotoIntake';

/** How the last shot or pick is going, or how it went. */
export function IntakeNotice({intake}: {intake: PhotoIntake}): ReactElement {
  const {problem, progress, report} = intake;
  return (
    <>
      {problem && <Notice isError text={problem} />}
      {progress && <Notice icon="images-outline" text={progress} />}
      {report && (
        <ImportSheet
          report={report}
          onAddRepeats={intake.addRepeats}
          onClose={intake.closeReport}
        />
      )}
    </>
  );
}
