import type {
  CodeRequest,
  Diagnosis,
  PasswordRequest,
  PullQuery,
  PullResponse,
  PushRequest,
  PushResponse,
  SignInRequest,
  SignInResponse,
} from '@shanko/domain';

// Every method rejects with an ApiError or a NetworkError.

export interface AuthApi {
  signIn(request: SignInRequest): Promise<SignInResponse>;
  signOut(token: string): Promise<void>;
  requestCode(request: CodeRequest): Promise<void>;
  setPassword(request: PasswordRequest): Promise<void>;
}

export interface SyncApi {
  pull(token: string, query: PullQuery): Promise<PullResponse>;
  push(token: string, request: PushRequest): Promise<PushResponse>;
}

export interface DiagnosisApi {
  searchDiagnoses(token: string, query: string): Promise<Diagnosis[]>;
}

export type Api = AuthApi & SyncApi & DiagnosisApi;
