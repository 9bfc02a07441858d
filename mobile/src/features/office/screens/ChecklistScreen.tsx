import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, AppText, IconAction, Panel, Row, TextField } from '../../../shared';
import { space } from '../../../theme';
import { FormScreen } from '../components/FormScreen';
import { useChecklistForm } from '../hooks/useChecklistForm';

export function ChecklistScreen(): ReactElement {
  const form = useChecklistForm();
  const { fields, append, remove, move } = form.steps;
  return (
    <FormScreen saveLabel="Save checklist" form={form}>
      <AppText variant="meta">
        New visits start with these steps. Visits that are already scheduled keep their own.
      </AppText>
      <Panel>
        {fields.map(({ id }, place) => (
          <View key={id} style={styles.step}>
            <TextField
              control={form.control}
              name={`steps.${place}.label`}
              label={`Step ${place + 1}`}
            />
            <Row style={styles.actions}>
              <IconAction
                icon="arrow-up"
                label={`Move step ${place + 1} up`}
                disabled={place === 0}
                onPress={() => move(place, place - 1)}
              />
              <IconAction
                icon="close"
                label={`Remove step ${place + 1}`}
                onPress={() => remove(place)}
              />
            </Row>
          </View>
        ))}
        <ActionButton
          kind="tinted"
          icon="plus"
          label="Add step"
          disabled={form.isFull}
          onPress={() => append({ label: '' })}
        />
      </Panel>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  // The buttons share the label's line, so that the step has the card's whole width.
  step: { paddingTop: space.xxl },
  actions: { position: 'absolute', top: 0, right: -space.md, gap: 0 },
});
