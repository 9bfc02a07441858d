import { type Customer, pointOf } from '@workforce/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { hasMapsKey } from '../../config';
import { callPhone, openAddressInMaps, openInMaps } from '../../services/device/links';
import { ActionButton } from '../components/ActionButton';
import { AppText } from '../components/AppText';
import { IconTile } from '../components/Icon';
import { Column, Panel, Row } from '../components/layout';
import { useFeedback } from '../feedback/FeedbackProvider';
import { PlaceMap, coordinatesText } from '../location';

/** Whom a job is for, and the two things that one does on the way there. */
export const CustomerPanel = memo(function Contact({
  customer,
}: {
  customer: Customer;
}): ReactElement {
  const { toast } = useFeedback();
  const { id, name, accountNo, phone, addressText } = customer;
  const point = pointOf(customer);
  const pin = point && { ...point, id, label: name };
  const mapped = pin !== null && hasMapsKey();

  async function navigate(): Promise<void> {
    if (!(await (pin ? openInMaps(pin) : openAddressInMaps(addressText)))) {
      toast('No maps app was found on this phone.');
    }
  }

  async function call(): Promise<void> {
    if (!(await callPhone(phone))) toast('This device cannot make calls.');
  }

  return (
    <Panel>
      <Row gap="md" style={styles.top}>
        <IconTile icon="home-account" tone="neutral" />
        <Column gap="xs" grow>
          <AppText variant="strong">{name}</AppText>
          {addressText ? <AppText selectable>{addressText}</AppText> : null}
          <AppText variant="meta" selectable>
            {[accountNo, phone, !customer.active && 'Inactive'].filter(Boolean).join(' · ')}
          </AppText>
          {!mapped && (
            <AppText variant="meta" tabular selectable>
              {point ? coordinatesText(point) : 'No location saved'}
            </AppText>
          )}
        </Column>
      </Row>
      {mapped && <PlaceMap pins={[pin]} height={140} showNavigate={false} />}
      <Row wrap>
        <ActionButton
          grow
          kind="tinted"
          icon="navigation-variant-outline"
          label="Navigate"
          disabled={!point && !addressText}
          onPress={navigate}
        />
        <ActionButton
          grow
          kind="tinted"
          icon="phone-outline"
          label="Call"
          disabled={!phone}
          onPress={call}
        />
      </Row>
    </Panel>
  );
});

const styles = StyleSheet.create({ top: { alignItems: 'flex-start' } });
