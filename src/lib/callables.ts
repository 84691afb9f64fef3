import { httpsCallable, type Functions } from 'firebase/functions';
import { CALLABLE_SCHEMAS, type CallableResponse } from '../../domain/callables';
import { throwServiceError } from './firebaseErrors';
import type { CallFunction } from './services';

export function createCallFunction(functions: Functions): CallFunction {
  return (name, request) => {
    const callable = httpsCallable(functions, name);
    const responseSchema = CALLABLE_SCHEMAS[name].response;
    return callable(request)
      .then(({ data }) => responseSchema.parse(data) as CallableResponse<typeof name>)
      .catch(throwServiceError);
  };
}
