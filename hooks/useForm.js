import { getIn, useFormik } from 'formik';

import { formatReason } from '../lib/format/errors.js';

/**
 * Formik on a domain schema. `onSubmit` receives the values as normalised by the schema, and
 * `bindField(name)` returns the props that every kit field takes.
 */
export function useForm({ initialValues, schema, onSubmit }) {
  const formik = useFormik({
    initialValues,
    validationSchema: schema,
    // Validating on blur would clear an error from `showServerError` before its field has changed.
    validateOnBlur: false,
    onSubmit: async (values) => onSubmit(schema.cast(values)),
  });

  function getFieldError(name) {
    const error = getIn(formik.errors, name);
    const isVisible = formik.submitCount > 0 || getIn(formik.touched, name);
    return error && isVisible ? formatReason(error) : undefined;
  }

  function bindField(name) {
    return {
      value: getIn(formik.values, name),
      error: getFieldError(name),
      onChange: (value) => formik.setFieldValue(name, value),
      onBlur: () => formik.setFieldTouched(name),
    };
  }

  /** Shows a refusal that names a `field` beside that field. Pass it as a mutation's `onError`. */
  function showServerError(error) {
    if (error.details?.field) {
      formik.setFieldError(error.details.field, error.details);
    }
  }

  return { ...formik, bindField, getFieldError, showServerError };
}
