import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {usePalette} from '../styles/usePalette';
import {Icon, type IconName} from './Icon';
import {Stack} from './layout';
import {Heading, Type} from './Type';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  body?: string;
}

/** Fills a page that has nothing else to show. Children are the next steps. */
export function Message({icon, title, body, children}: Props): ReactElement {
  const {secondary} = usePalette();
  return (
    <Stack style={styles.message}>
      <Stack style={styles.words}>
        <Icon name={icon} size={48} color={secondary} />
        <Heading variant="button" centred>
          {title}
        </Heading>
        {body && (
          <Type tone="secondary" centred>
            {body}
          </Type>
        )}
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  message: {flexGrow: 1, justifyContent: 'center', paddingVertical: 24},
  words: {alignItems: 'center', paddingBottom: 8},
});
