import { baseApi as api } from "./baseApi";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    signIn: build.mutation<SignInApiResponse, SignInApiArg>({
      query: (queryArg) => ({
        url: `/auth/login`,
        method: "POST",
        body: queryArg.credentials,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: (queryArg) => ({
        url: `/auth/logout`,
        method: "POST",
        body: queryArg.refreshTokenBody,
      }),
    }),
    refreshSession: build.mutation<
      RefreshSessionApiResponse,
      RefreshSessionApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/refresh`,
        method: "POST",
        body: queryArg.refreshTokenBody,
      }),
    }),
    registerUser: build.mutation<RegisterUserApiResponse, RegisterUserApiArg>({
      query: (queryArg) => ({
        url: `/auth/register`,
        method: "POST",
        body: queryArg.registration,
      }),
    }),
    listCountries: build.query<ListCountriesApiResponse, ListCountriesApiArg>({
      query: () => ({ url: `/countries` }),
    }),
    listCustomers: build.query<ListCustomersApiResponse, ListCustomersApiArg>({
      query: (queryArg) => ({
        url: `/customers`,
        params: {
          q: queryArg.q,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createCustomer: build.mutation<
      CreateCustomerApiResponse,
      CreateCustomerApiArg
    >({
      query: (queryArg) => ({
        url: `/customers`,
        method: "POST",
        body: queryArg.newCustomer,
      }),
    }),
    getCustomer: build.query<GetCustomerApiResponse, GetCustomerApiArg>({
      query: (queryArg) => ({
        url: `/customers/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    deleteCustomer: build.mutation<
      DeleteCustomerApiResponse,
      DeleteCustomerApiArg
    >({
      query: (queryArg) => ({
        url: `/customers/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    updateCustomer: build.mutation<
      UpdateCustomerApiResponse,
      UpdateCustomerApiArg
    >({
      query: (queryArg) => ({
        url: `/customers/${encodeURIComponent(String(queryArg.id))}`,
        method: "PATCH",
        body: queryArg.customerUpdate,
      }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    getMe: build.query<GetMeApiResponse, GetMeApiArg>({
      query: () => ({ url: `/me` }),
    }),
    uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
      query: (queryArg) => ({
        url: `/media`,
        method: "POST",
        body: queryArg.mediaUpload,
      }),
    }),
    downloadMedia: build.query<DownloadMediaApiResponse, DownloadMediaApiArg>({
      query: (queryArg) => ({
        url: `/media/${encodeURIComponent(String(queryArg.id))}`,
        params: {
          expires: queryArg.expires,
          signature: queryArg.signature,
          variant: queryArg.variant,
        },
      }),
    }),
    joinWorkshop: build.mutation<JoinWorkshopApiResponse, JoinWorkshopApiArg>({
      query: (queryArg) => ({
        url: `/memberships`,
        method: "POST",
        body: queryArg.joinRequest,
      }),
    }),
    updateMembership: build.mutation<
      UpdateMembershipApiResponse,
      UpdateMembershipApiArg
    >({
      query: (queryArg) => ({
        url: `/memberships/${encodeURIComponent(String(queryArg.id))}`,
        method: "PATCH",
        body: queryArg.membershipUpdate,
      }),
    }),
    getWorkshop: build.query<GetWorkshopApiResponse, GetWorkshopApiArg>({
      query: () => ({ url: `/workshop` }),
    }),
    createWorkshop: build.mutation<
      CreateWorkshopApiResponse,
      CreateWorkshopApiArg
    >({
      query: (queryArg) => ({
        url: `/workshops`,
        method: "POST",
        body: queryArg.newWorkshop,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
export type SignInApiResponse = /** status 200 A new session */ TokenPair;
export type SignInApiArg = {
  credentials: Credentials;
};
export type SignOutApiResponse =
  /** status 200 The session is revoked */ EmptyBody;
export type SignOutApiArg = {
  refreshTokenBody: RefreshTokenBody;
};
export type RefreshSessionApiResponse =
  /** status 200 New tokens for the session */ TokenPair;
export type RefreshSessionApiArg = {
  refreshTokenBody: RefreshTokenBody;
};
export type RegisterUserApiResponse =
  /** status 200 The new user's session */ TokenPair;
export type RegisterUserApiArg = {
  registration: Registration;
};
export type ListCountriesApiResponse =
  /** status 200 The country presets */ CountryList;
export type ListCountriesApiArg = void;
export type ListCustomersApiResponse =
  /** status 200 Customers, newest first */ CustomerPage;
export type ListCustomersApiArg = {
  /** Part of a name, phone, email or plate. */
  q?: string;
  /** The `next_cursor` of the previous page. */
  cursor?: string;
  /** The page size, from 1 to 200. The default is 50. */
  limit?: number;
};
export type CreateCustomerApiResponse =
  /** status 200 The new customer */ Customer;
export type CreateCustomerApiArg = {
  newCustomer: NewCustomer;
};
export type GetCustomerApiResponse = /** status 200 The customer */ Customer;
export type GetCustomerApiArg = {
  id: string;
};
export type DeleteCustomerApiResponse =
  /** status 200 The customer is deleted */ EmptyBody;
export type DeleteCustomerApiArg = {
  id: string;
};
export type UpdateCustomerApiResponse =
  /** status 200 The updated customer */ Customer;
export type UpdateCustomerApiArg = {
  id: string;
  customerUpdate: CustomerUpdate;
};
export type GetHealthApiResponse =
  /** status 200 The database answers */ EmptyBody;
export type GetHealthApiArg = void;
export type GetMeApiResponse =
  /** status 200 The user and their memberships */ Me;
export type GetMeApiArg = void;
export type UploadMediaApiResponse =
  /** status 200 The stored image */ UploadedMedia;
export type UploadMediaApiArg = {
  mediaUpload: MediaUpload;
};
export type DownloadMediaApiResponse = /** status 200 The image */ Blob;
export type DownloadMediaApiArg = {
  id: string;
  expires?: number;
  signature?: string;
  variant?: "full_size" | "thumbnail";
};
export type JoinWorkshopApiResponse =
  /** status 200 The pending membership */ Membership;
export type JoinWorkshopApiArg = {
  joinRequest: JoinRequest;
};
export type UpdateMembershipApiResponse =
  /** status 200 The updated membership */ Membership;
export type UpdateMembershipApiArg = {
  id: string;
  membershipUpdate: MembershipUpdate;
};
export type GetWorkshopApiResponse =
  /** status 200 The current workshop */ Workshop;
export type GetWorkshopApiArg = void;
export type CreateWorkshopApiResponse =
  /** status 200 The workshop, owned by the caller */ Workshop;
export type CreateWorkshopApiArg = {
  newWorkshop: NewWorkshop;
};
export type TokenPair = {
  access_token: string;
  refresh_token: string;
};
export type CommonErrorCode =
  | "unauthorized"
  | "forbidden"
  | "membership_inactive"
  | "not_found"
  | "validation_failed"
  | "payload_too_large"
  | "unsupported_media_type"
  | "image_too_large"
  | "media_quota_exceeded"
  | "idempotency_key_reused"
  | "rate_limited"
  | "service_unavailable"
  | "internal_error";
export type AccountErrorCode = "invalid_credentials" | "email_taken";
export type WorkshopErrorCode =
  "invalid_join_code" | "already_member" | "last_owner";
export type CustomerErrorCode = "customer_has_orders";
export type WorkOrderErrorCode = "invalid_stage" | "work_order_closed";
export type EstimateErrorCode = "estimate_expired";
export type InvoiceErrorCode = "tax_profile_incomplete";
export type StoreErrorCode = "insufficient_stock";
export type ExpenseErrorCode = "payroll_entry_paid";
export type TransferErrorCode = "unsupported_file";
export type ErrorCode =
  | CommonErrorCode
  | AccountErrorCode
  | WorkshopErrorCode
  | CustomerErrorCode
  | WorkOrderErrorCode
  | EstimateErrorCode
  | InvoiceErrorCode
  | StoreErrorCode
  | ExpenseErrorCode
  | TransferErrorCode;
export type FieldErrorCode =
  | "required"
  | "too_long"
  | "too_short"
  | "out_of_range"
  | "too_many_decimals"
  | "too_many_items"
  | "invalid_email"
  | "invalid_format"
  | "invalid_characters"
  | "invalid_value"
  | "already_exists";
export type FieldError = {
  code: FieldErrorCode;
  /** A dotted path into the request, such as `lines.0.qty`. */
  field: string;
  params: {
    [key: string]: string;
  };
};
export type ErrorBody = {
  code: ErrorCode;
  field_errors: FieldError[];
  /** A technical description for logs. The app shows its own translation of `code`. */
  message: string;
  params: {
    [key: string]: string;
  };
};
export type Credentials = {
  email: string;
  password: string;
};
export type EmptyBody = object;
export type RefreshTokenBody = {
  refresh_token: string;
};
export type Locale = "ar" | "en";
export type Registration = {
  display_name: string;
  email: string;
  locale?: Locale | null;
  password: string;
};
export type OdometerUnit = "km" | "mi";
export type CountryPreset = {
  country: string;
  currency: string;
  minor_units: number;
  odometer_unit: OdometerUnit;
  tax_name: string;
  tax_rate: string;
  time_zone: string;
};
export type CountryList = {
  items: CountryPreset[];
};
export type Customer = {
  created_at: string;
  email?: string | null;
  id: string;
  locale: Locale;
  name: string;
  phone?: string | null;
};
export type CustomerPage = {
  items: Customer[];
  next_cursor?: string | null;
};
export type NewCustomer = {
  email?: string | null;
  /** A client-chosen id. Repeating it returns the stored customer. */
  id?: string | null;
  locale?: Locale | null;
  name: string;
  phone?: string | null;
};
export type CustomerUpdate = {
  email?: string | null;
  locale?: Locale | null;
  name?: string | null;
  phone?: string | null;
};
export type Role =
  "owner" | "reception" | "technician" | "storekeeper" | "accountant";
export type MembershipStatus = "pending" | "active" | "removed";
export type Address = {
  building_number?: string | null;
  city?: string | null;
  district?: string | null;
  postal_code?: string | null;
  street?: string | null;
};
export type MediaUrls = {
  id: string;
  thumbnail_url: string;
  url: string;
};
export type Quantity = string;
export type Workshop = {
  address: Address;
  /** The code that staff join with. Only owners receive it. */
  code?: string | null;
  commercial_registration?: string | null;
  country?: string | null;
  currency: string;
  id: string;
  locale: Locale;
  logo?: MediaUrls | null;
  minor_units: number;
  name: string;
  odometer_unit: OdometerUnit;
  phone?: string | null;
  tax_name: string;
  tax_number?: string | null;
  tax_rate: Quantity;
  time_zone: string;
};
export type OwnMembership = {
  id: string;
  roles: Role[];
  status: MembershipStatus;
  workshop?: Workshop | null;
  workshop_id: string;
  workshop_name: string;
};
export type Me = {
  display_name: string;
  email: string;
  email_verified: boolean;
  id: string;
  /** Whether a customer record or an order of any workshop is linked to this user. */
  is_customer: boolean;
  locale: Locale;
  memberships: OwnMembership[];
};
export type UploadedMedia = MediaUrls & {
  path: string;
};
export type MediaUpload = {
  /** A JPEG, PNG or WebP image of at most 8 MiB and 2,560 pixels a side. */
  file: Blob;
  /** A client-chosen id. Repeating it returns the stored media. */
  id?: string | null;
};
export type Membership = {
  id: string;
  roles: Role[];
  status: MembershipStatus;
  workshop_id: string;
};
export type JoinRequest = {
  code: string;
};
export type MembershipUpdate = {
  roles?: Role[] | null;
  status?: MembershipStatus | null;
};
export type NewWorkshop = {
  address?: Address | null;
  commercial_registration?: string | null;
  /** An ISO 3166 code from `GET /countries`. Its preset fills the omitted settings. */
  country?: string | null;
  currency?: string | null;
  name: string;
  tax_name?: string | null;
  tax_number?: string | null;
  tax_rate?: string | null;
  time_zone?: string | null;
};
export const {
  useSignInMutation,
  useSignOutMutation,
  useRefreshSessionMutation,
  useRegisterUserMutation,
  useListCountriesQuery,
  useLazyListCountriesQuery,
  useListCustomersQuery,
  useLazyListCustomersQuery,
  useCreateCustomerMutation,
  useGetCustomerQuery,
  useLazyGetCustomerQuery,
  useDeleteCustomerMutation,
  useUpdateCustomerMutation,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useGetMeQuery,
  useLazyGetMeQuery,
  useUploadMediaMutation,
  useDownloadMediaQuery,
  useLazyDownloadMediaQuery,
  useJoinWorkshopMutation,
  useUpdateMembershipMutation,
  useGetWorkshopQuery,
  useLazyGetWorkshopQuery,
  useCreateWorkshopMutation,
} = injectedRtkApi;
