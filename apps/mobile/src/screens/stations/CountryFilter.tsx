/** The chip that shows the chosen country, and the sheet of countries with their station counts. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/ui/Chip';
import { Icon } from '../../components/ui/Icon';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useNetwork } from '../../hooks/useNetwork';
import { createStyleHook } from '../../hooks/useTheme';
import { listCountries, type CountryOption } from '../../services/stationListing';
import { RADIUS, SPACE } from '../../theme/metrics';

interface CountryRowProps {
  name: string;
  stationCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function CountryRow({ name, stationCount, isSelected, onPress }: CountryRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <Icon
        name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
        color={isSelected ? 'action' : 'fieldBorder'}
      />
      <Text variant={isSelected ? 'rowTitle' : 'lead'} grow>
        {name}
      </Text>
      <Text variant="detail" color="secondary">
        {t('stations.stationCount', { count: stationCount })}
      </Text>
    </Touchable>
  );
}

interface CountryFilterProps {
  /** `null` means all countries. */
  country: CountryOption | null;
  onChange: (country: CountryOption | null) => void;
}

export function CountryFilter({ country, onChange }: CountryFilterProps) {
  const { t } = useTranslation();
  const { data: stations = [] } = useNetwork();
  const [isOpen, setOpen] = useState(false);

  function selectCountry(nextCountry: CountryOption | null): void {
    setOpen(false);
    onChange(nextCountry);
  }

  return (
    <>
      <Chip
        role="button"
        icon="public"
        trailingIcon="expand-more"
        label={country?.name ?? t('stations.allCountries')}
        isSelected={country !== null}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('stations.country')} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={t('stations.country')}>
            <CountryRow
              name={t('stations.allCountries')}
              stationCount={stations.length}
              isSelected={country === null}
              onPress={() => selectCountry(null)}
            />
            {listCountries(stations).map((option) => (
              <CountryRow
                key={option.code}
                name={option.name}
                stationCount={option.stationCount}
                isSelected={option.code === country?.code}
                onPress={() => selectCountry(option)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
  },
  selectedRow: { backgroundColor: palette.actionTint },
}));
