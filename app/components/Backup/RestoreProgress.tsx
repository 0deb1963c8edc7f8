import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAction} from '../../common/useAction';
import {useValueWhenShown} from '../../common/useValueWhenShown';
import type {Restore} from '../../rules/backupRecords';
import {dismissRestore} from '../../store/backup/choices';
import {selectRestore} from '../../store/backup/selectors';
import {useStoreDispatch, useStoreValue} from '../../store/hooks';
import {selectObservations} from '../../store/selectors';
import {Bar} from '../../ui/Bar';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/layout';
import {Notice} from '../../ui/Notice';
import {Heading, Type} from '../../ui/Type';

function Outcome({wasCutShort, photosGone}: Restore): ReactElement {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const dismiss = useAction(() => dispatch(dismissRestore()));
  return (
    <Card>
      <Heading>{t(wasCutShort ? 'restore.stopped' : 'restore.done')}</Heading>
      {wasCutShort && <Notice text={t('restore.cutShort')} />}
      {photosGone > 0 && (
        <Notice text={t('restore.photosGone', {count: photosGone})} />
      )}
      <Button
        kind="secondary"
        label={t('actions.close')}
        onPress={dismiss.run}
      />
    </Card>
  );
}

export function RestoreProgress(): ReactElement | null {
  const {t} = useTranslation();
  const restore = useValueWhenShown(selectRestore);
  const here = useValueWhenShown(state => selectObservations(state).length);
  const obstacle = useStoreValue(state => state.backup.obstacle);
  if (!restore || restore.stage === 'done') {
    return restore ? <Outcome {...restore} /> : null;
  }
  const isAtPhotos = restore.stage === 'photos';
  const done = isAtPhotos ? restore.photosTried : here;
  const total = Math.max(done, isAtPhotos ? here : restore.finds, 1);
  return (
    <Card>
      <Heading>{t('restore.underWay')}</Heading>
      <Type variant="small">
        {t(isAtPhotos ? 'restore.photos' : 'restore.finds', {done, total})}
      </Type>
      <Bar share={done / total} />
      {obstacle && <Notice text={t(`backup.obstacle.${obstacle}`)} />}
    </Card>
  );
}
