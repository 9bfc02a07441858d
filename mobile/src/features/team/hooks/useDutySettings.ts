import type { Geofence, OrganisationChanges, Point } from '@workforce/domain';
import { useEffect } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import type { Failure } from '../../../services/api';
import { teamApi } from '../../../services/api/endpoints/team.api';
import { refreshAccount, useAccount } from '../../../services/session';
import { useFeedback, useLeaveGuard, useZodForm } from '../../../shared';
import { useAttempt } from '../../../shared/work';
import { previewText } from '../previewText';
import {
  type Settings,
  type TypedSettings,
  changesOf,
  fenceOf,
  settingsFormSchema,
  typedSettingsOf,
} from '../settingsForm';

export interface DutySettings {
  form: UseFormReturn<TypedSettings, unknown, Settings>;
  fenceOn: boolean;
  fence: Geofence | null;
  pauseDuringVisits: boolean;
  moveCentre(point: Point): void;
  busy: boolean;
  failure: Failure | null;
  save(): Promise<unknown>;
}

export function useDutySettings(): DutySettings {
  const { organisation } = useAccount();
  const form = useZodForm(settingsFormSchema, typedSettingsOf(organisation));
  const [fields, pauseDuringVisits] = useWatch({
    control: form.control,
    name: ['geofence', 'pauseFenceDuringVisits'],
  });
  const [readPreview] = teamApi.useLazyFencePreviewQuery();
  const [saveSettings] = teamApi.useSaveDutySettingsMutation();
  const { busy, failure, run } = useAttempt();
  const { confirm, toast } = useFeedback();
  useLeaveGuard(Object.keys(form.formState.dirtyFields).length > 0);

  useEffect(() => {
    form.reset(typedSettingsOf(organisation), { keepDirtyValues: true, keepErrors: true });
  }, [form, organisation]);

  /** One question for everything in the change that cannot be taken lightly. */
  async function agreed({
    geofence,
    pingRetentionDays: days,
  }: OrganisationChanges): Promise<boolean> {
    const deletion =
      days !== undefined && days < organisation.pingRetentionDays
        ? `Positions older than ${days} days will be deleted for good.`
        : '';
    if (geofence) {
      const { title, message } = previewText(
        await readPreview(geofence).unwrap(),
        pauseDuringVisits,
      );
      const words = { title, message: `${message} ${deletion}`.trim() };
      return confirm({ ...words, icon: 'map-marker-radius-outline', confirmLabel: 'Save' });
    }
    const words = { title: 'Delete older positions?', message: deletion };
    return !deletion || confirm({ ...words, icon: 'delete-clock-outline', confirmLabel: 'Save' });
  }

  async function submit(settings: Settings): Promise<void> {
    const changes = changesOf(organisation, settings);
    if (await agreed(changes)) {
      const saved = await saveSettings(changes).unwrap();
      await refreshAccount();
      form.reset(typedSettingsOf(saved));
      toast('Duty settings saved');
    }
  }

  function moveCentre(point: Point): void {
    for (const axis of ['lat', 'lng'] as const) {
      const text = point[axis].toFixed(6);
      form.setValue(`geofence.${axis}`, text, { shouldDirty: true, shouldValidate: true });
    }
  }

  return {
    form,
    fenceOn: fields.on,
    fence: fenceOf(fields),
    pauseDuringVisits,
    moveCentre,
    busy,
    failure,
    save: form.handleSubmit(settings => run(() => submit(settings))),
  };
}
