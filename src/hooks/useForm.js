import { useNavigation, usePreventRemove } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import { useRef, useState } from 'react';

import { ValidationError } from '../lib/errors';
import { useOverlay } from './useOverlay';
import { useTask } from './useTask';

/**
 * Holds a form screen's values and field errors, and asks before changed values are discarded.
 * onSubmit(values) may navigate away; a ValidationError from it fills `errors`.
 */
export function useForm(initialValues, onSubmit) {
    const navigation = useNavigation();
    const { confirm } = useOverlay();
    const runTask = useTask();
    const [pristineValues] = useState(initialValues);
    const [values, setValues] = useState(initialValues);
    const [errors, setErrors] = useState({});
    const isSubmittingRef = useRef(false);

    usePreventRemove(!isEqual(values, pristineValues), async ({ data }) => {
        const shouldLeave =
            isSubmittingRef.current ||
            (await confirm({
                title: 'Discard changes?',
                message: 'What you entered here hasn’t been saved.',
                confirmLabel: 'Discard',
                cancelLabel: 'Keep editing',
                isDestructive: true,
            }));
        if (shouldLeave) navigation.dispatch(data.action);
    });

    function setValue(name, value) {
        setValues(current => ({ ...current, [name]: value }));
        setErrors(current => omit(current, name));
    }

    function submitForm() {
        return runTask('Couldn’t save. What you typed is still here.', async () => {
            isSubmittingRef.current = true;
            try {
                await onSubmit(values);
            } catch (error) {
                if (!(error instanceof ValidationError)) throw error;
                setErrors(error.fieldErrors);
            } finally {
                isSubmittingRef.current = false;
            }
        });
    }

    return { values, errors, setValue, submitForm };
}
