import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type InsectReply,
  type Profile,
  UNCERTAIN_BELOW,
} from '../../../contract';
import {showError} from '../../common/errors';
import {useFormats} from '../../i18n/useFormats';
import {useStack} from '../../navigation/routes';
import {candidatesOf, isSameTaxon} from '../../rules/names';
import type {WaitingObservation} from '../../rules/records';
import {useStoreDispatch} from '../../store/hooks';
import {chooseName} from '../../store/identifying';
import {Button} from '../../ui/Button';
import {Card, Fill, Row, Stack} from '../../ui/layout';
import {Heading, Type} from '../../ui/Type';
import {PhotoButton} from '../Photo/PhotoButton';
import {NameOption} from './NameOption';

interface Props {
  photo: WaitingObservation;
  reply: InsectReply;
}

/** The model's candidates, the group that it is sure of, and a way to any other. */
export const Candidates = memo(({photo, reply}: Props): ReactElement => {
  const {t} = useTranslation();
  const {percent} = useFormats();
  const stack = useStack();
  const dispatch = useStoreDispatch();
  const {id, choice} = photo;
  const choose = (profile: Profile | undefined): void => {
    dispatch(chooseName(id, profile)).catch(showError);
  };

  const group = reply.sureGroup?.profile;
  const options: (Profile & {confidence?: number})[] = [
    ...candidatesOf(reply),
    ...(group ? [group] : []),
  ];
  if (choice && !options.some(option => isSameTaxon(option, choice))) {
    options.unshift(choice);
  }
  const title = t(
    reply.confidence < UNCERTAIN_BELOW
      ? 'result.whichOne'
      : 'result.lookAlikes',
  );
  return (
    <Card gap={10}>
      <Row>
        <Fill>
          <Heading>{title}</Heading>
          <Type variant="caption" tone="secondary">
            {t('result.lookAlikesHint')}
          </Type>
        </Fill>
        <PhotoButton photo={photo} />
      </Row>
      <Stack role="radiogroup" aria-label={title} gap={8}>
        {options.map(option => (
          <NameOption
            key={option.scientificName}
            profile={option}
            chance={
              option.confidence === undefined
                ? undefined
                : percent(option.confidence)
            }
            isPlainlyAdult={reply.isPlainlyAdult}
            isLarva={reply.lifeStage === 'larva'}
            chosen={choice !== undefined && isSameTaxon(option, choice)}
            onPress={() => choose(option)}
          />
        ))}
      </Stack>
      <Button
        kind="secondary"
        icon="search"
        label={t('naming.search')}
        onPress={() => stack.navigate('Search', {naming: id})}
      />
      {choice && (
        <Button
          kind="plain"
          label={t('naming.undo')}
          onPress={() => choose(undefined)}
        />
      )}
    </Card>
  );
});
