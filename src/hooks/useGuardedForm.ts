import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { type CompleteForm, useDiscardGuard } from './useDiscardGuard';

interface GuardedForm<Input extends FieldValues, Output> {
    form: UseFormReturn<Input, unknown, Output>;
    completeForm: CompleteForm;
    /** Validates, then runs finalAction through completeForm with the parsed values. */
    submitForm: (finalAction: (values: Output) => void) => void;
}

/** A form validated by schema that asks before its unsaved changes are discarded. */
export function useGuardedForm<Input extends FieldValues, Output extends FieldValues>(
    schema: z.ZodType<Output, Input>,
    defaultValues: DefaultValues<NoInfer<Input>>
): GuardedForm<Input, Output> {
    const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
    const completeForm = useDiscardGuard(form.formState.isDirty);
    return {
        form,
        completeForm,
        submitForm: (finalAction) => void form.handleSubmit((values) => completeForm(() => finalAction(values)))(),
    };
}
