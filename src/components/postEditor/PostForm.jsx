import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { TEXT_LIMITS } from '../../constants/limits';
import { useLocateUser } from '../../hooks/location/useLocateUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import { validatePostFields } from '../../utils/postFields';
import { LocationNotice } from '../location/LocationNotice';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { FormContent } from '../ui/FormContent';
import { IconLabel } from '../ui/IconLabel';
import { ListCard } from '../ui/ListCard';
import { TextField } from '../ui/TextField';
import { CategoryPicker } from './CategoryPicker';
import { LocationRow } from './LocationRow';
import { NeededByRow } from './NeededByRow';
import { SubmitError } from './SubmitError';

/** Calls `onSubmit` only with valid `fields`, and shows the state of the `mutation` it starts. */
export function PostForm({
  fields,
  savedNeededBy,
  notice,
  submitLabel,
  mutation,
  onChange,
  onSubmit,
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const locateMutation = useLocateUser();
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const fieldErrors = validatePostFields(fields, savedNeededBy);
  const isValid = !Object.values(fieldErrors).some(Boolean);
  const errors = areErrorsShown ? fieldErrors : {};

  function submitForm() {
    Keyboard.dismiss();
    setAreErrorsShown(!isValid);
    if (isValid) {
      onSubmit();
    }
  }

  const footer = (
    <>
      {areErrorsShown && !isValid && <ErrorText message={t('postEditor.errors.summary')} />}
      {mutation.error && <SubmitError error={mutation.error} />}
      <Button
        label={submitLabel}
        isLoading={mutation.isPending || mutation.isSuccess}
        isDisabled={!isOnline || locateMutation.isPending}
        onPress={submitForm}
      />
    </>
  );

  return (
    <FormContent footer={footer}>
      {notice}
      <CategoryPicker
        value={fields.category}
        error={errors.category}
        onChange={(category) => onChange({ category })}
      />
      <TextFields fields={fields} errors={errors} onChange={onChange} />
      <ListCard>
        <NeededByRow value={fields.neededBy} onChange={(neededBy) => onChange({ neededBy })} />
        <LocationRow
          value={fields.point}
          locateMutation={locateMutation}
          onChange={(point) => onChange({ point })}
        />
      </ListCard>
      <ErrorText message={errors.neededBy} />
      <LocationNotice status={locateMutation.data?.status} />
      <IconLabel icon="eye-off">{t('postEditor.privacyNote')}</IconLabel>
    </FormContent>
  );
}

function TextFields({ fields, errors, onChange }) {
  const { t } = useTranslation();
  const bodyInputRef = useRef(null);

  return (
    <>
      <TextField
        label={t('postEditor.titleLabel')}
        placeholder={t('postEditor.titlePlaceholder')}
        value={fields.title}
        limits={TEXT_LIMITS.postTitle}
        error={errors.title}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => bodyInputRef.current.focus()}
        onChangeText={(title) => onChange({ title })}
      />
      <TextField
        ref={bodyInputRef}
        multiline
        label={t('postEditor.bodyLabel')}
        placeholder={t('postEditor.bodyPlaceholder')}
        value={fields.body}
        limits={TEXT_LIMITS.postBody}
        error={errors.body}
        onChangeText={(body) => onChange({ body })}
      />
    </>
  );
}
