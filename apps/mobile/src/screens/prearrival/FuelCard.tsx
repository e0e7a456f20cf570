/** The form's fuel order, with its rough weight. */
import { estimateFuelWeightLb } from '@planeside/domain/fuelWeight';
import { FUEL_TYPES, FUEL_UNITS } from '@planeside/domain/prearrival';
import { formatNumber, FUEL_TYPE_LABELS } from '@planeside/domain/requestText';
import { parseTypedQuantity } from '@planeside/domain/typedInput';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChoiceChips } from '../../components/fields/ChoiceChips';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { FormTextField } from '../../components/fields/TextField';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Stack';
import { useRequestFormContext } from './requestFormContext';

const TYPE_OPTIONS = FUEL_TYPES.map((value) => ({ value, label: FUEL_TYPE_LABELS[value] }));
const UNIT_OPTIONS = FUEL_UNITS.map((value) => ({ value, label: value }));

function normalizeQuantity(text: string): string {
  const quantity = parseTypedQuantity(text);
  return typeof quantity === 'number' ? formatNumber(quantity) : text;
}

export function FuelCard() {
  const { t } = useTranslation();
  const { control } = useRequestFormContext();
  const { field: typeField } = useController({ control, name: 'fuelType' });
  const { field: unitField } = useController({ control, name: 'fuelUnit' });
  const quantity = parseTypedQuantity(useWatch({ control, name: 'fuelQty' }));
  const fuelType = typeField.value;

  const weightHint =
    fuelType !== 'none' && typeof quantity === 'number'
      ? t('prearrival.fuelWeight', {
          pounds: formatNumber(estimateFuelWeightLb(fuelType, quantity, unitField.value)),
        })
      : undefined;

  return (
    <Card title={t('prearrival.fuel')}>
      <ChoiceChips
        label={t('prearrival.fuel')}
        options={TYPE_OPTIONS}
        value={fuelType}
        onChange={typeField.onChange}
      />
      {fuelType !== 'none' && (
        <Row gap="md" align="flex-start" wrap>
          <View style={styles.quantity}>
            <FormTextField
              control={control}
              name="fuelQty"
              label={t('prearrival.quantity')}
              hint={weightHint}
              isCode
              inputMode="decimal"
              normalize={normalizeQuantity}
            />
          </View>
          <FieldFrame label={t('prearrival.unit')}>
            <ChoiceChips
              label={t('prearrival.unit')}
              options={UNIT_OPTIONS}
              value={unitField.value}
              onChange={unitField.onChange}
            />
          </FieldFrame>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ quantity: { flexGrow: 1, flexBasis: 130 } });
