/** The search input of a list. */
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { createStyleHook, usePalette } from '../../hooks/useTheme';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../../theme/metrics';
import { TEXT_STYLES } from '../../theme/typography';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row } from './Stack';

interface SearchBoxProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBox({ label, placeholder, value, onChangeText }: SearchBoxProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={styles.box}>
      <Icon name="search" color="secondary" />
      <TextInput
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={usePalette().secondary}
        value={value}
        onChangeText={onChangeText}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="close"
          color="secondary"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  box: { paddingLeft: SPACE.md, borderRadius: RADIUS.control, backgroundColor: palette.card },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    fontFamily: TEXT_STYLES.lead.fontFamily,
    fontSize: TEXT_STYLES.lead.fontSize,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
