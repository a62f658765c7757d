import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** A form whose fields hold typed text and whose submit handler receives `schema`'s output. */
const useSchemaForm = (schema, defaultValues, options) =>
  useForm({ resolver: zodResolver(schema), defaultValues, ...options });

export default useSchemaForm;
