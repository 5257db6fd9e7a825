import { baseApi as api } from "./baseApi";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    listAppointmentDays: build.query<
      ListAppointmentDaysApiResponse,
      ListAppointmentDaysApiArg
    >({
      query: (queryArg) => ({
        url: `/appointment-days`,
        params: {
          from: queryArg["from"],
          to: queryArg.to,
        },
      }),
    }),
    listAppointments: build.query<
      ListAppointmentsApiResponse,
      ListAppointmentsApiArg
    >({
      query: (queryArg) => ({
        url: `/appointments`,
        params: {
          date: queryArg.date,
          status: queryArg.status,
          customer_id: queryArg.customerId,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createAppointment: build.mutation<
      CreateAppointmentApiResponse,
      CreateAppointmentApiArg
    >({
      query: (queryArg) => ({
        url: `/appointments`,
        method: "POST",
        body: queryArg.appointmentDetails,
      }),
    }),
    getAppointment: build.query<
      GetAppointmentApiResponse,
      GetAppointmentApiArg
    >({
      query: (queryArg) => ({
        url: `/appointments/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updateAppointment: build.mutation<
      UpdateAppointmentApiResponse,
      UpdateAppointmentApiArg
    >({
      query: (queryArg) => ({
        url: `/appointments/${encodeURIComponent(String(queryArg.id))}`,
        method: "PATCH",
        body: queryArg.appointmentUpdate,
      }),
    }),
    cancelAppointment: build.mutation<
      CancelAppointmentApiResponse,
      CancelAppointmentApiArg
    >({
      query: (queryArg) => ({
        url: `/appointments/${encodeURIComponent(String(queryArg.id))}/cancel`,
        method: "POST",
      }),
    }),
    listAssignments: build.query<
      ListAssignmentsApiResponse,
      ListAssignmentsApiArg
    >({
      query: (queryArg) => ({
        url: `/assignments`,
        params: {
          status: queryArg.status,
          kind: queryArg.kind,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    signInWithApple: build.mutation<
      SignInWithAppleApiResponse,
      SignInWithAppleApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/apple`,
        method: "POST",
        body: queryArg.providerSignIn,
      }),
    }),
    signInWithGoogle: build.mutation<
      SignInWithGoogleApiResponse,
      SignInWithGoogleApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/google`,
        method: "POST",
        body: queryArg.providerSignIn,
      }),
    }),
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
    resetPassword: build.mutation<
      ResetPasswordApiResponse,
      ResetPasswordApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/password-reset`,
        method: "POST",
        body: queryArg.passwordReset,
      }),
    }),
    sendPasswordResetCode: build.mutation<
      SendPasswordResetCodeApiResponse,
      SendPasswordResetCodeApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/password-reset/code`,
        method: "POST",
        body: queryArg.passwordResetRequest,
      }),
    }),
    sendProviderEmailCode: build.mutation<
      SendProviderEmailCodeApiResponse,
      SendProviderEmailCodeApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/provider-email-code`,
        method: "POST",
        body: queryArg.providerEmailCodeRequest,
      }),
    }),
    listIdentityProviders: build.query<
      ListIdentityProvidersApiResponse,
      ListIdentityProvidersApiArg
    >({
      query: () => ({ url: `/auth/providers` }),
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
    listChecklistItems: build.query<
      ListChecklistItemsApiResponse,
      ListChecklistItemsApiArg
    >({
      query: () => ({ url: `/checklist-items` }),
    }),
    createChecklistItem: build.mutation<
      CreateChecklistItemApiResponse,
      CreateChecklistItemApiArg
    >({
      query: (queryArg) => ({
        url: `/checklist-items`,
        method: "POST",
        body: queryArg.checklistItemInput,
      }),
    }),
    deleteChecklistItem: build.mutation<
      DeleteChecklistItemApiResponse,
      DeleteChecklistItemApiArg
    >({
      query: (queryArg) => ({
        url: `/checklist-items/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    updateChecklistItem: build.mutation<
      UpdateChecklistItemApiResponse,
      UpdateChecklistItemApiArg
    >({
      query: (queryArg) => ({
        url: `/checklist-items/${encodeURIComponent(String(queryArg.id))}`,
        method: "PATCH",
        body: queryArg.checklistItemUpdate,
      }),
    }),
    reorderChecklist: build.mutation<
      ReorderChecklistApiResponse,
      ReorderChecklistApiArg
    >({
      query: (queryArg) => ({
        url: `/checklist-order`,
        method: "PUT",
        body: queryArg.checklistOrder,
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
          phone: queryArg.phone,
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
    confirmCustomerAccount: build.mutation<
      ConfirmCustomerAccountApiResponse,
      ConfirmCustomerAccountApiArg
    >({
      query: (queryArg) => ({
        url: `/customers/${encodeURIComponent(String(queryArg.id))}/accounts/${encodeURIComponent(String(queryArg.userId))}`,
        method: "PUT",
      }),
    }),
    unlinkCustomerAccount: build.mutation<
      UnlinkCustomerAccountApiResponse,
      UnlinkCustomerAccountApiArg
    >({
      query: (queryArg) => ({
        url: `/customers/${encodeURIComponent(String(queryArg.id))}/accounts/${encodeURIComponent(String(queryArg.userId))}`,
        method: "DELETE",
      }),
    }),
    createLinkCode: build.mutation<
      CreateLinkCodeApiResponse,
      CreateLinkCodeApiArg
    >({
      query: (queryArg) => ({
        url: `/customers/${encodeURIComponent(String(queryArg.id))}/link-code`,
        method: "POST",
      }),
    }),
    recordCustomerPayment: build.mutation<
      RecordCustomerPaymentApiResponse,
      RecordCustomerPaymentApiArg
    >({
      query: (queryArg) => ({
        url: `/customers/${encodeURIComponent(String(queryArg.id))}/payments`,
        method: "POST",
        body: queryArg.newPayment,
      }),
    }),
    getCustomerStatement: build.query<
      GetCustomerStatementApiResponse,
      GetCustomerStatementApiArg
    >({
      query: (queryArg) => ({
        url: `/customers/${encodeURIComponent(String(queryArg.id))}/statement`,
        params: {
          from: queryArg["from"],
          to: queryArg.to,
        },
      }),
    }),
    getCustomerStatementDocument: build.query<
      GetCustomerStatementDocumentApiResponse,
      GetCustomerStatementDocumentApiArg
    >({
      query: (queryArg) => ({
        url: `/customers/${encodeURIComponent(String(queryArg.id))}/statement/document`,
        params: {
          from: queryArg["from"],
          to: queryArg.to,
        },
      }),
    }),
    getApproval: build.query<GetApprovalApiResponse, GetApprovalApiArg>({
      query: (queryArg) => ({
        url: `/estimates/${encodeURIComponent(String(queryArg.token))}`,
      }),
    }),
    linkApproval: build.mutation<LinkApprovalApiResponse, LinkApprovalApiArg>({
      query: (queryArg) => ({
        url: `/estimates/${encodeURIComponent(String(queryArg.token))}/link`,
        method: "POST",
        body: queryArg.emptyBody,
      }),
    }),
    respondToEstimate: build.mutation<
      RespondToEstimateApiResponse,
      RespondToEstimateApiArg
    >({
      query: (queryArg) => ({
        url: `/estimates/${encodeURIComponent(String(queryArg.token))}/respond`,
        method: "POST",
        body: queryArg.estimateResponse,
      }),
    }),
    markApprovalViewed: build.mutation<
      MarkApprovalViewedApiResponse,
      MarkApprovalViewedApiArg
    >({
      query: (queryArg) => ({
        url: `/estimates/${encodeURIComponent(String(queryArg.token))}/view`,
        method: "POST",
      }),
    }),
    exportArchive: build.query<ExportArchiveApiResponse, ExportArchiveApiArg>({
      query: (queryArg) => ({
        url: `/exports/archive`,
        params: {
          locale: queryArg.locale,
        },
      }),
    }),
    exportCustomers: build.query<
      ExportCustomersApiResponse,
      ExportCustomersApiArg
    >({
      query: (queryArg) => ({
        url: `/exports/customers`,
        params: {
          locale: queryArg.locale,
        },
      }),
    }),
    exportImportTemplate: build.query<
      ExportImportTemplateApiResponse,
      ExportImportTemplateApiArg
    >({
      query: (queryArg) => ({
        url: `/exports/import-template`,
        params: {
          locale: queryArg.locale,
          kind: queryArg.kind,
        },
      }),
    }),
    exportInvoices: build.query<
      ExportInvoicesApiResponse,
      ExportInvoicesApiArg
    >({
      query: (queryArg) => ({
        url: `/exports/invoices`,
        params: {
          locale: queryArg.locale,
          from: queryArg["from"],
          to: queryArg.to,
        },
      }),
    }),
    exportParts: build.query<ExportPartsApiResponse, ExportPartsApiArg>({
      query: (queryArg) => ({
        url: `/exports/parts`,
        params: {
          locale: queryArg.locale,
        },
      }),
    }),
    exportPayments: build.query<
      ExportPaymentsApiResponse,
      ExportPaymentsApiArg
    >({
      query: (queryArg) => ({
        url: `/exports/payments`,
        params: {
          locale: queryArg.locale,
          from: queryArg["from"],
          to: queryArg.to,
        },
      }),
    }),
    exportReport: build.query<ExportReportApiResponse, ExportReportApiArg>({
      query: (queryArg) => ({
        url: `/exports/report`,
        params: {
          locale: queryArg.locale,
          from: queryArg["from"],
          to: queryArg.to,
        },
      }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    getHome: build.query<GetHomeApiResponse, GetHomeApiArg>({
      query: (queryArg) => ({
        url: `/home`,
        params: {
          role: queryArg.role,
        },
      }),
    }),
    importCustomers: build.mutation<
      ImportCustomersApiResponse,
      ImportCustomersApiArg
    >({
      query: (queryArg) => ({
        url: `/imports/customers`,
        method: "POST",
        body: queryArg.importUpload,
        params: {
          dry_run: queryArg.dryRun,
          columns: queryArg.columns,
          headerless: queryArg.headerless,
          progress_key: queryArg.progressKey,
        },
      }),
    }),
    importParts: build.mutation<ImportPartsApiResponse, ImportPartsApiArg>({
      query: (queryArg) => ({
        url: `/imports/parts`,
        method: "POST",
        body: queryArg.importUpload,
        params: {
          dry_run: queryArg.dryRun,
          columns: queryArg.columns,
          headerless: queryArg.headerless,
          progress_key: queryArg.progressKey,
        },
      }),
    }),
    getImportProgress: build.query<
      GetImportProgressApiResponse,
      GetImportProgressApiArg
    >({
      query: (queryArg) => ({
        url: `/imports/progress`,
        params: {
          progress_key: queryArg.progressKey,
        },
      }),
    }),
    listInvoices: build.query<ListInvoicesApiResponse, ListInvoicesApiArg>({
      query: (queryArg) => ({
        url: `/invoices`,
        params: {
          status: queryArg.status,
          kind: queryArg.kind,
          from: queryArg["from"],
          to: queryArg.to,
          due_from: queryArg.dueFrom,
          due_to: queryArg.dueTo,
          customer_id: queryArg.customerId,
          work_order_id: queryArg.workOrderId,
          q: queryArg.q,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getInvoice: build.query<GetInvoiceApiResponse, GetInvoiceApiArg>({
      query: (queryArg) => ({
        url: `/invoices/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    getInvoiceDocument: build.query<
      GetInvoiceDocumentApiResponse,
      GetInvoiceDocumentApiArg
    >({
      query: (queryArg) => ({
        url: `/invoices/${encodeURIComponent(String(queryArg.id))}/document`,
      }),
    }),
    recordPayment: build.mutation<
      RecordPaymentApiResponse,
      RecordPaymentApiArg
    >({
      query: (queryArg) => ({
        url: `/invoices/${encodeURIComponent(String(queryArg.id))}/payments`,
        method: "POST",
        body: queryArg.newPayment,
      }),
    }),
    voidInvoice: build.mutation<VoidInvoiceApiResponse, VoidInvoiceApiArg>({
      query: (queryArg) => ({
        url: `/invoices/${encodeURIComponent(String(queryArg.id))}/void`,
        method: "POST",
        body: queryArg.invoiceVoidRequest,
      }),
    }),
    getInvoiceXml: build.query<GetInvoiceXmlApiResponse, GetInvoiceXmlApiArg>({
      query: (queryArg) => ({
        url: `/invoices/${encodeURIComponent(String(queryArg.id))}/xml`,
      }),
    }),
    getMe: build.query<GetMeApiResponse, GetMeApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateProfile: build.mutation<
      UpdateProfileApiResponse,
      UpdateProfileApiArg
    >({
      query: (queryArg) => ({
        url: `/me`,
        method: "PATCH",
        body: queryArg.profileUpdate,
      }),
    }),
    previewAccountDeletion: build.query<
      PreviewAccountDeletionApiResponse,
      PreviewAccountDeletionApiArg
    >({
      query: () => ({ url: `/me/deletion` }),
    }),
    deleteAccount: build.mutation<
      DeleteAccountApiResponse,
      DeleteAccountApiArg
    >({
      query: (queryArg) => ({
        url: `/me/deletion`,
        method: "POST",
        body: queryArg.accountDeletion,
      }),
    }),
    verifyEmail: build.mutation<VerifyEmailApiResponse, VerifyEmailApiArg>({
      query: (queryArg) => ({
        url: `/me/email-verification`,
        method: "POST",
        body: queryArg.emailVerification,
      }),
    }),
    sendVerificationCode: build.mutation<
      SendVerificationCodeApiResponse,
      SendVerificationCodeApiArg
    >({
      query: () => ({ url: `/me/email-verification/code`, method: "POST" }),
    }),
    addIdentity: build.mutation<AddIdentityApiResponse, AddIdentityApiArg>({
      query: (queryArg) => ({
        url: `/me/identities`,
        method: "POST",
        body: queryArg.newIdentity,
      }),
    }),
    changePassword: build.mutation<
      ChangePasswordApiResponse,
      ChangePasswordApiArg
    >({
      query: (queryArg) => ({
        url: `/me/password`,
        method: "PUT",
        body: queryArg.passwordChange,
      }),
    }),
    getSignInMethods: build.query<
      GetSignInMethodsApiResponse,
      GetSignInMethodsApiArg
    >({
      query: () => ({ url: `/me/sign-in-methods` }),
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
    listMemberships: build.query<
      ListMembershipsApiResponse,
      ListMembershipsApiArg
    >({
      query: (queryArg) => ({
        url: `/memberships`,
        params: {
          status: queryArg.status,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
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
    getMembership: build.query<GetMembershipApiResponse, GetMembershipApiArg>({
      query: (queryArg) => ({
        url: `/memberships/${encodeURIComponent(String(queryArg.id))}`,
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
    withdrawJoinRequest: build.mutation<
      WithdrawJoinRequestApiResponse,
      WithdrawJoinRequestApiArg
    >({
      query: (queryArg) => ({
        url: `/memberships/${encodeURIComponent(String(queryArg.id))}/withdraw`,
        method: "POST",
      }),
    }),
    listMyPartRequests: build.query<
      ListMyPartRequestsApiResponse,
      ListMyPartRequestsApiArg
    >({
      query: (queryArg) => ({
        url: `/my-part-requests`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listNotifications: build.query<
      ListNotificationsApiResponse,
      ListNotificationsApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    markNotificationsRead: build.mutation<
      MarkNotificationsReadApiResponse,
      MarkNotificationsReadApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications/read`,
        method: "POST",
        body: queryArg.notificationSelection,
      }),
    }),
    listPartRequests: build.query<
      ListPartRequestsApiResponse,
      ListPartRequestsApiArg
    >({
      query: (queryArg) => ({
        url: `/part-requests`,
        params: {
          status: queryArg.status,
          short: queryArg.short,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createPartRequest: build.mutation<
      CreatePartRequestApiResponse,
      CreatePartRequestApiArg
    >({
      query: (queryArg) => ({
        url: `/part-requests`,
        method: "POST",
        body: queryArg.newPartRequest,
      }),
    }),
    cancelPartRequest: build.mutation<
      CancelPartRequestApiResponse,
      CancelPartRequestApiArg
    >({
      query: (queryArg) => ({
        url: `/part-requests/${encodeURIComponent(String(queryArg.id))}/cancel`,
        method: "POST",
      }),
    }),
    issuePartRequest: build.mutation<
      IssuePartRequestApiResponse,
      IssuePartRequestApiArg
    >({
      query: (queryArg) => ({
        url: `/part-requests/${encodeURIComponent(String(queryArg.id))}/issue`,
        method: "POST",
      }),
    }),
    rejectPartRequest: build.mutation<
      RejectPartRequestApiResponse,
      RejectPartRequestApiArg
    >({
      query: (queryArg) => ({
        url: `/part-requests/${encodeURIComponent(String(queryArg.id))}/reject`,
        method: "POST",
        body: queryArg.partRequestRejection,
      }),
    }),
    returnPartRequest: build.mutation<
      ReturnPartRequestApiResponse,
      ReturnPartRequestApiArg
    >({
      query: (queryArg) => ({
        url: `/part-requests/${encodeURIComponent(String(queryArg.id))}/return`,
        method: "POST",
        body: queryArg.partReturn,
      }),
    }),
    listParts: build.query<ListPartsApiResponse, ListPartsApiArg>({
      query: (queryArg) => ({
        url: `/parts`,
        params: {
          q: queryArg.q,
          low_stock: queryArg.lowStock,
          archived: queryArg.archived,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createPart: build.mutation<CreatePartApiResponse, CreatePartApiArg>({
      query: (queryArg) => ({
        url: `/parts`,
        method: "POST",
        body: queryArg.newPart,
      }),
    }),
    getPart: build.query<GetPartApiResponse, GetPartApiArg>({
      query: (queryArg) => ({
        url: `/parts/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updatePart: build.mutation<UpdatePartApiResponse, UpdatePartApiArg>({
      query: (queryArg) => ({
        url: `/parts/${encodeURIComponent(String(queryArg.id))}`,
        method: "PATCH",
        body: queryArg.partUpdate,
      }),
    }),
    adjustPartStock: build.mutation<
      AdjustPartStockApiResponse,
      AdjustPartStockApiArg
    >({
      query: (queryArg) => ({
        url: `/parts/${encodeURIComponent(String(queryArg.id))}/adjust`,
        method: "POST",
        body: queryArg.stockAdjustment,
      }),
    }),
    archivePart: build.mutation<ArchivePartApiResponse, ArchivePartApiArg>({
      query: (queryArg) => ({
        url: `/parts/${encodeURIComponent(String(queryArg.id))}/archive`,
        method: "POST",
      }),
    }),
    listStockMovements: build.query<
      ListStockMovementsApiResponse,
      ListStockMovementsApiArg
    >({
      query: (queryArg) => ({
        url: `/parts/${encodeURIComponent(String(queryArg.id))}/movements`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    restorePart: build.mutation<RestorePartApiResponse, RestorePartApiArg>({
      query: (queryArg) => ({
        url: `/parts/${encodeURIComponent(String(queryArg.id))}/restore`,
        method: "POST",
      }),
    }),
    listPayments: build.query<ListPaymentsApiResponse, ListPaymentsApiArg>({
      query: (queryArg) => ({
        url: `/payments`,
        params: {
          from: queryArg["from"],
          to: queryArg.to,
          method: queryArg.method,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getReceiptDocument: build.query<
      GetReceiptDocumentApiResponse,
      GetReceiptDocumentApiArg
    >({
      query: (queryArg) => ({
        url: `/payments/${encodeURIComponent(String(queryArg.id))}/document`,
      }),
    }),
    reversePayment: build.mutation<
      ReversePaymentApiResponse,
      ReversePaymentApiArg
    >({
      query: (queryArg) => ({
        url: `/payments/${encodeURIComponent(String(queryArg.id))}/reverse`,
        method: "POST",
        body: queryArg.paymentReversalRequest,
      }),
    }),
    listPayroll: build.query<ListPayrollApiResponse, ListPayrollApiArg>({
      query: (queryArg) => ({
        url: `/payroll`,
        params: {
          month: queryArg.month,
          unpaid: queryArg.unpaid,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    generatePayroll: build.mutation<
      GeneratePayrollApiResponse,
      GeneratePayrollApiArg
    >({
      query: (queryArg) => ({
        url: `/payroll/generate`,
        method: "POST",
        body: queryArg.payrollMonth,
      }),
    }),
    payPayroll: build.mutation<PayPayrollApiResponse, PayPayrollApiArg>({
      query: (queryArg) => ({
        url: `/payroll/pay`,
        method: "POST",
        body: queryArg.payrollMonth,
      }),
    }),
    getPayrollEntry: build.query<
      GetPayrollEntryApiResponse,
      GetPayrollEntryApiArg
    >({
      query: (queryArg) => ({
        url: `/payroll/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    deletePayrollEntry: build.mutation<
      DeletePayrollEntryApiResponse,
      DeletePayrollEntryApiArg
    >({
      query: (queryArg) => ({
        url: `/payroll/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    updatePayrollEntry: build.mutation<
      UpdatePayrollEntryApiResponse,
      UpdatePayrollEntryApiArg
    >({
      query: (queryArg) => ({
        url: `/payroll/${encodeURIComponent(String(queryArg.id))}`,
        method: "PATCH",
        body: queryArg.payrollEntryUpdate,
      }),
    }),
    getPayslipDocument: build.query<
      GetPayslipDocumentApiResponse,
      GetPayslipDocumentApiArg
    >({
      query: (queryArg) => ({
        url: `/payroll/${encodeURIComponent(String(queryArg.id))}/document`,
      }),
    }),
    payPayrollEntry: build.mutation<
      PayPayrollEntryApiResponse,
      PayPayrollEntryApiArg
    >({
      query: (queryArg) => ({
        url: `/payroll/${encodeURIComponent(String(queryArg.id))}/pay`,
        method: "POST",
      }),
    }),
    reopenPayrollEntry: build.mutation<
      ReopenPayrollEntryApiResponse,
      ReopenPayrollEntryApiArg
    >({
      query: (queryArg) => ({
        url: `/payroll/${encodeURIComponent(String(queryArg.id))}/reopen`,
        method: "POST",
      }),
    }),
    getPortalHome: build.query<GetPortalHomeApiResponse, GetPortalHomeApiArg>({
      query: () => ({ url: `/portal/home` }),
    }),
    listPortalInvoices: build.query<
      ListPortalInvoicesApiResponse,
      ListPortalInvoicesApiArg
    >({
      query: (queryArg) => ({
        url: `/portal/invoices`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getPortalInvoice: build.query<
      GetPortalInvoiceApiResponse,
      GetPortalInvoiceApiArg
    >({
      query: (queryArg) => ({
        url: `/portal/invoices/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    getPortalInvoiceDocument: build.query<
      GetPortalInvoiceDocumentApiResponse,
      GetPortalInvoiceDocumentApiArg
    >({
      query: (queryArg) => ({
        url: `/portal/invoices/${encodeURIComponent(String(queryArg.id))}/document`,
      }),
    }),
    listPortalOrders: build.query<
      ListPortalOrdersApiResponse,
      ListPortalOrdersApiArg
    >({
      query: (queryArg) => ({
        url: `/portal/orders`,
        params: {
          vehicle_id: queryArg.vehicleId,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getPortalOrder: build.query<
      GetPortalOrderApiResponse,
      GetPortalOrderApiArg
    >({
      query: (queryArg) => ({
        url: `/portal/orders/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    getPortalReceiptDocument: build.query<
      GetPortalReceiptDocumentApiResponse,
      GetPortalReceiptDocumentApiArg
    >({
      query: (queryArg) => ({
        url: `/portal/payments/${encodeURIComponent(String(queryArg.id))}/document`,
      }),
    }),
    searchOwnRecords: build.query<
      SearchOwnRecordsApiResponse,
      SearchOwnRecordsApiArg
    >({
      query: (queryArg) => ({
        url: `/portal/search`,
        params: {
          q: queryArg.q,
        },
      }),
    }),
    getReorderSuggestion: build.query<
      GetReorderSuggestionApiResponse,
      GetReorderSuggestionApiArg
    >({
      query: (queryArg) => ({
        url: `/reorder-suggestion`,
        params: {
          part_id: queryArg.partId,
        },
      }),
    }),
    getReport: build.query<GetReportApiResponse, GetReportApiArg>({
      query: (queryArg) => ({
        url: `/reports`,
        params: {
          from: queryArg["from"],
          to: queryArg.to,
        },
      }),
    }),
    listReportDocuments: build.query<
      ListReportDocumentsApiResponse,
      ListReportDocumentsApiArg
    >({
      query: (queryArg) => ({
        url: `/reports/documents`,
        params: {
          from: queryArg["from"],
          to: queryArg.to,
          metric: queryArg.metric,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    searchWorkshop: build.query<
      SearchWorkshopApiResponse,
      SearchWorkshopApiArg
    >({
      query: (queryArg) => ({
        url: `/search`,
        params: {
          q: queryArg.q,
        },
      }),
    }),
    listServicePackages: build.query<
      ListServicePackagesApiResponse,
      ListServicePackagesApiArg
    >({
      query: () => ({ url: `/service-packages` }),
    }),
    createServicePackage: build.mutation<
      CreateServicePackageApiResponse,
      CreateServicePackageApiArg
    >({
      query: (queryArg) => ({
        url: `/service-packages`,
        method: "POST",
        body: queryArg.servicePackageInput,
      }),
    }),
    deleteServicePackage: build.mutation<
      DeleteServicePackageApiResponse,
      DeleteServicePackageApiArg
    >({
      query: (queryArg) => ({
        url: `/service-packages/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    updateServicePackage: build.mutation<
      UpdateServicePackageApiResponse,
      UpdateServicePackageApiArg
    >({
      query: (queryArg) => ({
        url: `/service-packages/${encodeURIComponent(String(queryArg.id))}`,
        method: "PATCH",
        body: queryArg.servicePackageUpdate,
      }),
    }),
    getStageCounts: build.query<
      GetStageCountsApiResponse,
      GetStageCountsApiArg
    >({
      query: () => ({ url: `/stage-counts` }),
    }),
    listSupplierBills: build.query<
      ListSupplierBillsApiResponse,
      ListSupplierBillsApiArg
    >({
      query: (queryArg) => ({
        url: `/supplier-bills`,
        params: {
          status: queryArg.status,
          supplier_id: queryArg.supplierId,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createSupplierBill: build.mutation<
      CreateSupplierBillApiResponse,
      CreateSupplierBillApiArg
    >({
      query: (queryArg) => ({
        url: `/supplier-bills`,
        method: "POST",
        body: queryArg.supplierBillInput,
      }),
    }),
    getSupplierBill: build.query<
      GetSupplierBillApiResponse,
      GetSupplierBillApiArg
    >({
      query: (queryArg) => ({
        url: `/supplier-bills/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    deleteSupplierBill: build.mutation<
      DeleteSupplierBillApiResponse,
      DeleteSupplierBillApiArg
    >({
      query: (queryArg) => ({
        url: `/supplier-bills/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    updateSupplierBill: build.mutation<
      UpdateSupplierBillApiResponse,
      UpdateSupplierBillApiArg
    >({
      query: (queryArg) => ({
        url: `/supplier-bills/${encodeURIComponent(String(queryArg.id))}`,
        method: "PATCH",
        body: queryArg.supplierBillUpdate,
      }),
    }),
    paySupplierBill: build.mutation<
      PaySupplierBillApiResponse,
      PaySupplierBillApiArg
    >({
      query: (queryArg) => ({
        url: `/supplier-bills/${encodeURIComponent(String(queryArg.id))}/pay`,
        method: "POST",
      }),
    }),
    reopenSupplierBill: build.mutation<
      ReopenSupplierBillApiResponse,
      ReopenSupplierBillApiArg
    >({
      query: (queryArg) => ({
        url: `/supplier-bills/${encodeURIComponent(String(queryArg.id))}/reopen`,
        method: "POST",
      }),
    }),
    listSupplierOrders: build.query<
      ListSupplierOrdersApiResponse,
      ListSupplierOrdersApiArg
    >({
      query: (queryArg) => ({
        url: `/supplier-orders`,
        params: {
          status: queryArg.status,
          supplier_id: queryArg.supplierId,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createSupplierOrder: build.mutation<
      CreateSupplierOrderApiResponse,
      CreateSupplierOrderApiArg
    >({
      query: (queryArg) => ({
        url: `/supplier-orders`,
        method: "POST",
        body: queryArg.supplierOrderDraft,
      }),
    }),
    getSupplierOrder: build.query<
      GetSupplierOrderApiResponse,
      GetSupplierOrderApiArg
    >({
      query: (queryArg) => ({
        url: `/supplier-orders/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updateSupplierOrder: build.mutation<
      UpdateSupplierOrderApiResponse,
      UpdateSupplierOrderApiArg
    >({
      query: (queryArg) => ({
        url: `/supplier-orders/${encodeURIComponent(String(queryArg.id))}`,
        method: "PATCH",
        body: queryArg.supplierOrderUpdate,
      }),
    }),
    cancelSupplierOrder: build.mutation<
      CancelSupplierOrderApiResponse,
      CancelSupplierOrderApiArg
    >({
      query: (queryArg) => ({
        url: `/supplier-orders/${encodeURIComponent(String(queryArg.id))}/cancel`,
        method: "POST",
      }),
    }),
    closeSupplierOrder: build.mutation<
      CloseSupplierOrderApiResponse,
      CloseSupplierOrderApiArg
    >({
      query: (queryArg) => ({
        url: `/supplier-orders/${encodeURIComponent(String(queryArg.id))}/close`,
        method: "POST",
      }),
    }),
    receiveSupplierOrder: build.mutation<
      ReceiveSupplierOrderApiResponse,
      ReceiveSupplierOrderApiArg
    >({
      query: (queryArg) => ({
        url: `/supplier-orders/${encodeURIComponent(String(queryArg.id))}/receive`,
        method: "POST",
        body: queryArg.supplierReceipt,
      }),
    }),
    submitSupplierOrder: build.mutation<
      SubmitSupplierOrderApiResponse,
      SubmitSupplierOrderApiArg
    >({
      query: (queryArg) => ({
        url: `/supplier-orders/${encodeURIComponent(String(queryArg.id))}/submit`,
        method: "POST",
      }),
    }),
    listSuppliers: build.query<ListSuppliersApiResponse, ListSuppliersApiArg>({
      query: (queryArg) => ({
        url: `/suppliers`,
        params: {
          q: queryArg.q,
          archived: queryArg.archived,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createSupplier: build.mutation<
      CreateSupplierApiResponse,
      CreateSupplierApiArg
    >({
      query: (queryArg) => ({
        url: `/suppliers`,
        method: "POST",
        body: queryArg.newSupplier,
      }),
    }),
    getSupplier: build.query<GetSupplierApiResponse, GetSupplierApiArg>({
      query: (queryArg) => ({
        url: `/suppliers/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updateSupplier: build.mutation<
      UpdateSupplierApiResponse,
      UpdateSupplierApiArg
    >({
      query: (queryArg) => ({
        url: `/suppliers/${encodeURIComponent(String(queryArg.id))}`,
        method: "PATCH",
        body: queryArg.supplierUpdate,
      }),
    }),
    archiveSupplier: build.mutation<
      ArchiveSupplierApiResponse,
      ArchiveSupplierApiArg
    >({
      query: (queryArg) => ({
        url: `/suppliers/${encodeURIComponent(String(queryArg.id))}/archive`,
        method: "POST",
      }),
    }),
    restoreSupplier: build.mutation<
      RestoreSupplierApiResponse,
      RestoreSupplierApiArg
    >({
      query: (queryArg) => ({
        url: `/suppliers/${encodeURIComponent(String(queryArg.id))}/restore`,
        method: "POST",
      }),
    }),
    assignTask: build.mutation<AssignTaskApiResponse, AssignTaskApiArg>({
      query: (queryArg) => ({
        url: `/tasks/${encodeURIComponent(String(queryArg.id))}/assign`,
        method: "POST",
        body: queryArg.taskAssignee,
      }),
    }),
    cancelTask: build.mutation<CancelTaskApiResponse, CancelTaskApiArg>({
      query: (queryArg) => ({
        url: `/tasks/${encodeURIComponent(String(queryArg.id))}/cancel`,
        method: "POST",
        body: queryArg.actionTime,
      }),
    }),
    completeTask: build.mutation<CompleteTaskApiResponse, CompleteTaskApiArg>({
      query: (queryArg) => ({
        url: `/tasks/${encodeURIComponent(String(queryArg.id))}/complete`,
        method: "POST",
        body: queryArg.actionTime,
      }),
    }),
    pauseTask: build.mutation<PauseTaskApiResponse, PauseTaskApiArg>({
      query: (queryArg) => ({
        url: `/tasks/${encodeURIComponent(String(queryArg.id))}/pause`,
        method: "POST",
        body: queryArg.actionTime,
      }),
    }),
    reopenTask: build.mutation<ReopenTaskApiResponse, ReopenTaskApiArg>({
      query: (queryArg) => ({
        url: `/tasks/${encodeURIComponent(String(queryArg.id))}/reopen`,
        method: "POST",
        body: queryArg.actionTime,
      }),
    }),
    startTask: build.mutation<StartTaskApiResponse, StartTaskApiArg>({
      query: (queryArg) => ({
        url: `/tasks/${encodeURIComponent(String(queryArg.id))}/start`,
        method: "POST",
        body: queryArg.actionTime,
      }),
    }),
    listTechnicians: build.query<
      ListTechniciansApiResponse,
      ListTechniciansApiArg
    >({
      query: () => ({ url: `/technicians` }),
    }),
    createVehicle: build.mutation<
      CreateVehicleApiResponse,
      CreateVehicleApiArg
    >({
      query: (queryArg) => ({
        url: `/vehicles`,
        method: "POST",
        body: queryArg.newVehicle,
      }),
    }),
    getVehicle: build.query<GetVehicleApiResponse, GetVehicleApiArg>({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    deleteVehicle: build.mutation<
      DeleteVehicleApiResponse,
      DeleteVehicleApiArg
    >({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    updateVehicle: build.mutation<
      UpdateVehicleApiResponse,
      UpdateVehicleApiArg
    >({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.id))}`,
        method: "PATCH",
        body: queryArg.vehicleUpdate,
      }),
    }),
    listDeclinedLines: build.query<
      ListDeclinedLinesApiResponse,
      ListDeclinedLinesApiArg
    >({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.id))}/declined-lines`,
      }),
    }),
    transferVehicle: build.mutation<
      TransferVehicleApiResponse,
      TransferVehicleApiArg
    >({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.id))}/transfer`,
        method: "POST",
        body: queryArg.vehicleTransfer,
      }),
    }),
    listVehicleVisits: build.query<
      ListVehicleVisitsApiResponse,
      ListVehicleVisitsApiArg
    >({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.id))}/visits`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listWorkOrders: build.query<
      ListWorkOrdersApiResponse,
      ListWorkOrdersApiArg
    >({
      query: (queryArg) => ({
        url: `/work-orders`,
        params: {
          stage: queryArg.stage,
          view: queryArg.view,
          customer_id: queryArg.customerId,
          vehicle_id: queryArg.vehicleId,
          q: queryArg.q,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createWorkOrder: build.mutation<
      CreateWorkOrderApiResponse,
      CreateWorkOrderApiArg
    >({
      query: (queryArg) => ({
        url: `/work-orders`,
        method: "POST",
        body: queryArg.newWorkOrder,
      }),
    }),
    getWorkOrder: build.query<GetWorkOrderApiResponse, GetWorkOrderApiArg>({
      query: (queryArg) => ({
        url: `/work-orders/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updateWorkOrder: build.mutation<
      UpdateWorkOrderApiResponse,
      UpdateWorkOrderApiArg
    >({
      query: (queryArg) => ({
        url: `/work-orders/${encodeURIComponent(String(queryArg.id))}`,
        method: "PATCH",
        body: queryArg.workOrderUpdate,
      }),
    }),
    getOrderBilling: build.query<
      GetOrderBillingApiResponse,
      GetOrderBillingApiArg
    >({
      query: (queryArg) => ({
        url: `/work-orders/${encodeURIComponent(String(queryArg.id))}/billing`,
      }),
    }),
    cancelWorkOrder: build.mutation<
      CancelWorkOrderApiResponse,
      CancelWorkOrderApiArg
    >({
      query: (queryArg) => ({
        url: `/work-orders/${encodeURIComponent(String(queryArg.id))}/cancel`,
        method: "POST",
        body: queryArg.cancellation,
      }),
    }),
    recordCorrectedLines: build.mutation<
      RecordCorrectedLinesApiResponse,
      RecordCorrectedLinesApiArg
    >({
      query: (queryArg) => ({
        url: `/work-orders/${encodeURIComponent(String(queryArg.id))}/corrected-lines`,
        method: "POST",
        body: queryArg.lineCorrection,
      }),
    }),
    withdrawEstimateLine: build.mutation<
      WithdrawEstimateLineApiResponse,
      WithdrawEstimateLineApiArg
    >({
      query: (queryArg) => ({
        url: `/work-orders/${encodeURIComponent(String(queryArg.id))}/estimate-lines/${encodeURIComponent(String(queryArg.lineId))}/withdraw`,
        method: "POST",
        body: queryArg.lineWithdrawal,
      }),
    }),
    listEstimates: build.query<ListEstimatesApiResponse, ListEstimatesApiArg>({
      query: (queryArg) => ({
        url: `/work-orders/${encodeURIComponent(String(queryArg.id))}/estimates`,
      }),
    }),
    saveEstimate: build.mutation<SaveEstimateApiResponse, SaveEstimateApiArg>({
      query: (queryArg) => ({
        url: `/work-orders/${encodeURIComponent(String(queryArg.id))}/estimates`,
        method: "POST",
        body: queryArg.estimateDraft,
      }),
    }),
    recordEstimateResponse: build.mutation<
      RecordEstimateResponseApiResponse,
      RecordEstimateResponseApiArg
    >({
      query: (queryArg) => ({
        url: `/work-orders/${encodeURIComponent(String(queryArg.id))}/estimates/${encodeURIComponent(String(queryArg.estimateId))}/response`,
        method: "POST",
        body: queryArg.recordedEstimateResponse,
      }),
    }),
    sendEstimate: build.mutation<SendEstimateApiResponse, SendEstimateApiArg>({
      query: (queryArg) => ({
        url: `/work-orders/${encodeURIComponent(String(queryArg.id))}/estimates/${encodeURIComponent(String(queryArg.estimateId))}/send`,
        method: "POST",
        body: queryArg.estimateDelivery,
      }),
    }),
    getEstimateSignature: build.query<
      GetEstimateSignatureApiResponse,
      GetEstimateSignatureApiArg
    >({
      query: (queryArg) => ({
        url: `/work-orders/${encodeURIComponent(String(queryArg.id))}/estimates/${encodeURIComponent(String(queryArg.estimateId))}/signature`,
      }),
    }),
    withdrawEstimate: build.mutation<
      WithdrawEstimateApiResponse,
      WithdrawEstimateApiArg
    >({
      query: (queryArg) => ({
        url: `/work-orders/${encodeURIComponent(String(queryArg.id))}/estimates/${encodeURIComponent(String(queryArg.estimateId))}/withdraw`,
        method: "POST",
        body: queryArg.emptyBody,
      }),
    }),
    listWorkOrderEvents: build.query<
      ListWorkOrderEventsApiResponse,
      ListWorkOrderEventsApiArg
    >({
      query: (queryArg) => ({
        url: `/work-orders/${encodeURIComponent(String(queryArg.id))}/events`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    finishInspection: build.mutation<
      FinishInspectionApiResponse,
      FinishInspectionApiArg
    >({
      query: (queryArg) => ({
        url: `/work-orders/${encodeURIComponent(String(queryArg.id))}/finish-inspection`,
        method: "POST",
        body: queryArg.actionTime,
      }),
    }),
    handOverWorkOrder: build.mutation<
      HandOverWorkOrderApiResponse,
      HandOverWorkOrderApiArg
    >({
      query: (queryArg) => ({
        url: `/work-orders/${encodeURIComponent(String(queryArg.id))}/handover`,
        method: "POST",
        body: queryArg.handover,
      }),
    }),
    getInspection: build.query<GetInspectionApiResponse, GetInspectionApiArg>({
      query: (queryArg) => ({
        url: `/work-orders/${encodeURIComponent(String(queryArg.id))}/inspection`,
      }),
    }),
    rateInspectionItems: build.mutation<
      RateInspectionItemsApiResponse,
      RateInspectionItemsApiArg
    >({
      query: (queryArg) => ({
        url: `/work-orders/${encodeURIComponent(String(queryArg.id))}/inspection-items`,
        method: "POST",
        body: queryArg.inspectionRatings,
      }),
    }),
    getInvoicePreview: build.query<
      GetInvoicePreviewApiResponse,
      GetInvoicePreviewApiArg
    >({
      query: (queryArg) => ({
        url: `/work-orders/${encodeURIComponent(String(queryArg.id))}/invoice-preview`,
        params: {
          discount_amount: queryArg.discountAmount,
          discount_percent: queryArg.discountPercent,
        },
      }),
    }),
    issueInvoice: build.mutation<IssueInvoiceApiResponse, IssueInvoiceApiArg>({
      query: (queryArg) => ({
        url: `/work-orders/${encodeURIComponent(String(queryArg.id))}/invoices`,
        method: "POST",
        body: queryArg.newInvoice,
      }),
    }),
    getJobCardDocument: build.query<
      GetJobCardDocumentApiResponse,
      GetJobCardDocumentApiArg
    >({
      query: (queryArg) => ({
        url: `/work-orders/${encodeURIComponent(String(queryArg.id))}/job-card`,
      }),
    }),
    addWorkOrderNote: build.mutation<
      AddWorkOrderNoteApiResponse,
      AddWorkOrderNoteApiArg
    >({
      query: (queryArg) => ({
        url: `/work-orders/${encodeURIComponent(String(queryArg.id))}/notes`,
        method: "POST",
        body: queryArg.newWorkOrderNote,
      }),
    }),
    addPhoto: build.mutation<AddPhotoApiResponse, AddPhotoApiArg>({
      query: (queryArg) => ({
        url: `/work-orders/${encodeURIComponent(String(queryArg.id))}/photos`,
        method: "POST",
        body: queryArg.newPhoto,
      }),
    }),
    deletePhoto: build.mutation<DeletePhotoApiResponse, DeletePhotoApiArg>({
      query: (queryArg) => ({
        url: `/work-orders/${encodeURIComponent(String(queryArg.id))}/photos/${encodeURIComponent(String(queryArg.photoId))}`,
        method: "DELETE",
      }),
    }),
    recordPrepayment: build.mutation<
      RecordPrepaymentApiResponse,
      RecordPrepaymentApiArg
    >({
      query: (queryArg) => ({
        url: `/work-orders/${encodeURIComponent(String(queryArg.id))}/prepayments`,
        method: "POST",
        body: queryArg.newPayment,
      }),
    }),
    startQuickJob: build.mutation<
      StartQuickJobApiResponse,
      StartQuickJobApiArg
    >({
      query: (queryArg) => ({
        url: `/work-orders/${encodeURIComponent(String(queryArg.id))}/quick-job`,
        method: "POST",
        body: queryArg.quickJob,
      }),
    }),
    createTask: build.mutation<CreateTaskApiResponse, CreateTaskApiArg>({
      query: (queryArg) => ({
        url: `/work-orders/${encodeURIComponent(String(queryArg.id))}/tasks`,
        method: "POST",
        body: queryArg.newTask,
      }),
    }),
    getWorkshop: build.query<GetWorkshopApiResponse, GetWorkshopApiArg>({
      query: () => ({ url: `/workshop` }),
    }),
    updateWorkshop: build.mutation<
      UpdateWorkshopApiResponse,
      UpdateWorkshopApiArg
    >({
      query: (queryArg) => ({
        url: `/workshop`,
        method: "PATCH",
        body: queryArg.workshopInput,
      }),
    }),
    closeWorkshop: build.mutation<
      CloseWorkshopApiResponse,
      CloseWorkshopApiArg
    >({
      query: () => ({ url: `/workshop/close`, method: "POST" }),
    }),
    regenerateWorkshopCode: build.mutation<
      RegenerateWorkshopCodeApiResponse,
      RegenerateWorkshopCodeApiArg
    >({
      query: () => ({ url: `/workshop/code`, method: "POST" }),
    }),
    getCurrencyLock: build.query<
      GetCurrencyLockApiResponse,
      GetCurrencyLockApiArg
    >({
      query: () => ({ url: `/workshop/currency-lock` }),
    }),
    updateTaxProfile: build.mutation<
      UpdateTaxProfileApiResponse,
      UpdateTaxProfileApiArg
    >({
      query: (queryArg) => ({
        url: `/workshop/tax-profile`,
        method: "PATCH",
        body: queryArg.taxProfileUpdate,
      }),
    }),
    createWorkshop: build.mutation<
      CreateWorkshopApiResponse,
      CreateWorkshopApiArg
    >({
      query: (queryArg) => ({
        url: `/workshops`,
        method: "POST",
        body: queryArg.workshopInput,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
export type ListAppointmentDaysApiResponse =
  /** status 200 The days that have appointments */ AppointmentDayList;
export type ListAppointmentDaysApiArg = {
  from: string;
  /** The last day, inclusive. */
  to: string;
};
export type ListAppointmentsApiResponse =
  /** status 200 Appointments, earliest first */ AppointmentPage;
export type ListAppointmentsApiArg = {
  /** One day in the workshop's time zone. The default is every day from today on. */
  date?: string;
  /** The default is every status except `cancelled`. */
  status?: AppointmentStatus;
  customerId?: string;
  /** The `next_cursor` of the previous page. */
  cursor?: string;
  /** The page size, from 1 to 200. The default is 50. */
  limit?: number;
};
export type CreateAppointmentApiResponse =
  /** status 200 The new appointment */ Appointment;
export type CreateAppointmentApiArg = {
  appointmentDetails: AppointmentDetails;
};
export type GetAppointmentApiResponse =
  /** status 200 The appointment */ Appointment;
export type GetAppointmentApiArg = {
  id: string;
};
export type UpdateAppointmentApiResponse =
  /** status 200 The updated appointment */ Appointment;
export type UpdateAppointmentApiArg = {
  id: string;
  appointmentUpdate: AppointmentUpdate;
};
export type CancelAppointmentApiResponse =
  /** status 200 The cancelled appointment */ Appointment;
export type CancelAppointmentApiArg = {
  id: string;
};
export type ListAssignmentsApiResponse =
  /** status 200 The caller's jobs for today */ AssignmentPage;
export type ListAssignmentsApiArg = {
  status?: TaskStatus;
  kind?: AssignmentKind;
  /** The `next_cursor` of the previous page. */
  cursor?: string;
  /** The page size, from 1 to 200. The default is 50. */
  limit?: number;
};
export type SignInWithAppleApiResponse =
  /** status 200 A new session */ TokenPair;
export type SignInWithAppleApiArg = {
  providerSignIn: ProviderSignIn;
};
export type SignInWithGoogleApiResponse =
  /** status 200 A new session */ TokenPair;
export type SignInWithGoogleApiArg = {
  providerSignIn: ProviderSignIn;
};
export type SignInApiResponse = /** status 200 A new session */ TokenPair;
export type SignInApiArg = {
  credentials: Credentials;
};
export type SignOutApiResponse =
  /** status 200 The session is revoked */ EmptyBody;
export type SignOutApiArg = {
  refreshTokenBody: RefreshTokenBody;
};
export type ResetPasswordApiResponse =
  /** status 200 A new session; all others are revoked */ TokenPair;
export type ResetPasswordApiArg = {
  passwordReset: PasswordReset;
};
export type SendPasswordResetCodeApiResponse =
  /** status 200 A code is queued if the email has an account */ EmptyBody;
export type SendPasswordResetCodeApiArg = {
  passwordResetRequest: PasswordResetRequest;
};
export type SendProviderEmailCodeApiResponse =
  /** status 200 A code for email_confirmation is queued */ EmptyBody;
export type SendProviderEmailCodeApiArg = {
  providerEmailCodeRequest: ProviderEmailCodeRequest;
};
export type ListIdentityProvidersApiResponse =
  /** status 200 The configured providers */ ProviderList;
export type ListIdentityProvidersApiArg = void;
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
export type ListChecklistItemsApiResponse =
  /** status 200 The whole checklist, in order */ Checklist;
export type ListChecklistItemsApiArg = void;
export type CreateChecklistItemApiResponse =
  /** status 200 The new item */ ChecklistItem;
export type CreateChecklistItemApiArg = {
  checklistItemInput: ChecklistItemInput;
};
export type DeleteChecklistItemApiResponse =
  /** status 200 The item is off the checklist */ EmptyBody;
export type DeleteChecklistItemApiArg = {
  id: string;
};
export type UpdateChecklistItemApiResponse =
  /** status 200 The updated item */ ChecklistItem;
export type UpdateChecklistItemApiArg = {
  id: string;
  checklistItemUpdate: ChecklistItemUpdate;
};
export type ReorderChecklistApiResponse =
  /** status 200 The whole checklist, in its new order */ Checklist;
export type ReorderChecklistApiArg = {
  checklistOrder: ChecklistOrder;
};
export type ListCountriesApiResponse =
  /** status 200 The country presets */ CountryList;
export type ListCountriesApiArg = void;
export type ListCustomersApiResponse =
  /** status 200 Customers, most recently added or checked in first */ CustomerPage;
export type ListCustomersApiArg = {
  /** Part of a name, phone, email or plate. */
  q?: string;
  /** A whole phone number, in any format. */
  phone?: string;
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
export type ConfirmCustomerAccountApiResponse =
  /** status 200 The customer, linked to the account */ Customer;
export type ConfirmCustomerAccountApiArg = {
  id: string;
  userId: string;
};
export type UnlinkCustomerAccountApiResponse =
  /** status 200 The customer, without the account */ Customer;
export type UnlinkCustomerAccountApiArg = {
  id: string;
  userId: string;
};
export type CreateLinkCodeApiResponse =
  /** status 200 A new single-use code */ CustomerLinkCode;
export type CreateLinkCodeApiArg = {
  id: string;
};
export type RecordCustomerPaymentApiResponse =
  /** status 200 The amount as spread over the open invoices, oldest first */ CustomerPaymentAllocation;
export type RecordCustomerPaymentApiArg = {
  id: string;
  newPayment: NewPayment;
};
export type GetCustomerStatementApiResponse =
  /** status 200 The customer's account in the period */ CustomerStatement;
export type GetCustomerStatementApiArg = {
  id: string;
  /** The first day. */
  from: string;
  /** The last day, which is included. */
  to: string;
};
export type GetCustomerStatementDocumentApiResponse =
  /** status 200 The statement as self-contained HTML */ string;
export type GetCustomerStatementDocumentApiArg = {
  id: string;
  /** The first day. */
  from: string;
  /** The last day, which is included. */
  to: string;
};
export type GetApprovalApiResponse =
  /** status 200 The estimate behind the link */ Approval;
export type GetApprovalApiArg = {
  token: string;
};
export type LinkApprovalApiResponse =
  /** status 200 The account's access */ ApprovalLinkResult;
export type LinkApprovalApiArg = {
  token: string;
  emptyBody: EmptyBody;
};
export type RespondToEstimateApiResponse =
  /** status 200 The estimate with its approved totals */ Approval;
export type RespondToEstimateApiArg = {
  token: string;
  estimateResponse: EstimateResponse;
};
export type MarkApprovalViewedApiResponse =
  /** status 200 The first view is recorded */ EmptyBody;
export type MarkApprovalViewedApiArg = {
  token: string;
};
export type ExportArchiveApiResponse =
  /** status 200 All records, XML documents and photos */ Blob;
export type ExportArchiveApiArg = {
  /** The language of the headers. The default is the workshop's. */
  locale?: Locale;
};
export type ExportCustomersApiResponse =
  /** status 200 Customers and vehicles */ Blob;
export type ExportCustomersApiArg = {
  /** The language of the headers. The default is the workshop's. */
  locale?: Locale;
};
export type ExportImportTemplateApiResponse =
  /** status 200 A sheet with the import's headers */ Blob;
export type ExportImportTemplateApiArg = {
  /** The language of the headers. The default is the workshop's. */
  locale?: Locale;
  kind: "customers" | "parts";
};
export type ExportInvoicesApiResponse =
  /** status 200 Invoices and credit notes */ Blob;
export type ExportInvoicesApiArg = {
  /** The language of the headers. The default is the workshop's. */
  locale?: Locale;
  /** The first date. Without `from` and `to`, every record is exported. */
  from?: string;
  to?: string;
};
export type ExportPartsApiResponse =
  /** status 200 Active parts and their stock */ Blob;
export type ExportPartsApiArg = {
  /** The language of the headers. The default is the workshop's. */
  locale?: Locale;
};
export type ExportPaymentsApiResponse =
  /** status 200 Payments, reversals and refunds */ Blob;
export type ExportPaymentsApiArg = {
  /** The language of the headers. The default is the workshop's. */
  locale?: Locale;
  /** The first date. Without `from` and `to`, every record is exported. */
  from?: string;
  to?: string;
};
export type ExportReportApiResponse =
  /** status 200 The period's report */ Blob;
export type ExportReportApiArg = {
  /** The language of the headers. The default is the workshop's. */
  locale?: Locale;
  /** The first day. */
  from: string;
  /** The last day, which is included. */
  to: string;
};
export type GetHealthApiResponse =
  /** status 200 The database answers */ EmptyBody;
export type GetHealthApiArg = void;
export type GetHomeApiResponse =
  /** status 200 Everything that the role's home shows */ Home;
export type GetHomeApiArg = {
  /** One of the caller's roles. An owner holds every role. */
  role: Role;
};
export type ImportCustomersApiResponse =
  /** status 200 What was or would be created */ ImportResult;
export type ImportCustomersApiArg = {
  /** Reports the result and stores nothing. */
  dryRun?: boolean;
  /** The field of each column in order, separated by commas and empty for an ignored column, as
    in `name,,phone`. The default is what the headers say. */
  columns?: string;
  /** The file has no header row, so its first row is a record. */
  headerless?: boolean;
  /** A unique text of the client's choice, by which it can poll `/imports/progress`. */
  progressKey?: string;
  importUpload: ImportUpload;
};
export type ImportPartsApiResponse =
  /** status 200 What was or would be created */ ImportResult;
export type ImportPartsApiArg = {
  /** Reports the result and stores nothing. */
  dryRun?: boolean;
  /** The field of each column in order, separated by commas and empty for an ignored column, as
    in `name,,phone`. The default is what the headers say. */
  columns?: string;
  /** The file has no header row, so its first row is a record. */
  headerless?: boolean;
  /** A unique text of the client's choice, by which it can poll `/imports/progress`. */
  progressKey?: string;
  importUpload: ImportUpload;
};
export type GetImportProgressApiResponse =
  /** status 200 How many rows are processed */ ImportProgress;
export type GetImportProgressApiArg = {
  /** The `progress_key` of the import's request. */
  progressKey: string;
};
export type ListInvoicesApiResponse =
  /** status 200 Invoices and credit notes, newest first */ InvoicePage;
export type ListInvoicesApiArg = {
  status?: "unpaid" | "overdue" | "partial" | "paid" | "void";
  kind?: InvoiceKind;
  /** The first issue date, in the workshop's time zone. */
  from?: string;
  /** The last issue date. */
  to?: string;
  /** The first due date. */
  dueFrom?: string;
  /** The last due date. */
  dueTo?: string;
  customerId?: string;
  workOrderId?: string;
  /** An invoice number, or part of a customer's name, phone or plate. */
  q?: string;
  /** The `next_cursor` of the previous page. */
  cursor?: string;
  /** The page size, from 1 to 200. The default is 50. */
  limit?: number;
};
export type GetInvoiceApiResponse =
  /** status 200 The invoice or credit note */ Invoice;
export type GetInvoiceApiArg = {
  id: string;
};
export type GetInvoiceDocumentApiResponse =
  /** status 200 The document as self-contained HTML */ string;
export type GetInvoiceDocumentApiArg = {
  id: string;
};
export type RecordPaymentApiResponse =
  /** status 200 The payment, with its receipt number */ Payment;
export type RecordPaymentApiArg = {
  id: string;
  newPayment: NewPayment;
};
export type VoidInvoiceApiResponse =
  /** status 200 The void invoice, with its credit note's id */ Invoice;
export type VoidInvoiceApiArg = {
  id: string;
  invoiceVoidRequest: InvoiceVoidRequest;
};
export type GetInvoiceXmlApiResponse =
  /** status 200 The UBL of a Saudi document */ string;
export type GetInvoiceXmlApiArg = {
  id: string;
};
export type GetMeApiResponse =
  /** status 200 The user and their memberships */ Me;
export type GetMeApiArg = void;
export type UpdateProfileApiResponse = /** status 200 The updated user */ Me;
export type UpdateProfileApiArg = {
  profileUpdate: ProfileUpdate;
};
export type PreviewAccountDeletionApiResponse =
  /** status 200 What a deletion would affect */ DeletionPreview;
export type PreviewAccountDeletionApiArg = void;
export type DeleteAccountApiResponse =
  /** status 200 The account is anonymized */ EmptyBody;
export type DeleteAccountApiArg = {
  accountDeletion: AccountDeletion;
};
export type VerifyEmailApiResponse =
  /** status 200 The email is verified */ EmptyBody;
export type VerifyEmailApiArg = {
  emailVerification: EmailVerification;
};
export type SendVerificationCodeApiResponse =
  /** status 200 A code is queued */ EmptyBody;
export type SendVerificationCodeApiArg = void;
export type AddIdentityApiResponse =
  /** status 200 The provider now opens this account */ EmptyBody;
export type AddIdentityApiArg = {
  newIdentity: NewIdentity;
};
export type ChangePasswordApiResponse =
  /** status 200 Changed; other sessions are revoked */ EmptyBody;
export type ChangePasswordApiArg = {
  passwordChange: PasswordChange;
};
export type GetSignInMethodsApiResponse =
  /** status 200 How the user can sign in */ SignInMethods;
export type GetSignInMethodsApiArg = void;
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
export type ListMembershipsApiResponse =
  /** status 200 Join requests, then members */ MembershipPage;
export type ListMembershipsApiArg = {
  /** The default is pending and active members. */
  status?: MembershipStatus;
  /** The `next_cursor` of the previous page. */
  cursor?: string;
  /** The page size, from 1 to 200. The default is 50. */
  limit?: number;
};
export type JoinWorkshopApiResponse =
  /** status 200 The pending membership or the linked customer */ JoinResult;
export type JoinWorkshopApiArg = {
  joinRequest: JoinRequest;
};
export type GetMembershipApiResponse =
  /** status 200 The membership */ Membership;
export type GetMembershipApiArg = {
  id: string;
};
export type UpdateMembershipApiResponse =
  /** status 200 The updated membership */ Membership;
export type UpdateMembershipApiArg = {
  id: string;
  membershipUpdate: MembershipUpdate;
};
export type WithdrawJoinRequestApiResponse =
  /** status 200 The caller's request is withdrawn */ EmptyBody;
export type WithdrawJoinRequestApiArg = {
  id: string;
};
export type ListMyPartRequestsApiResponse =
  /** status 200 Requests on the caller's open orders, newest first */ PartRequestPage;
export type ListMyPartRequestsApiArg = {
  /** The `next_cursor` of the previous page. */
  cursor?: string;
  /** The page size, from 1 to 200. The default is 50. */
  limit?: number;
};
export type ListNotificationsApiResponse =
  /** status 200 The caller's notifications, newest first */ NotificationPage;
export type ListNotificationsApiArg = {
  /** The `next_cursor` of the previous page. */
  cursor?: string;
  /** The page size, from 1 to 200. The default is 50. */
  limit?: number;
};
export type MarkNotificationsReadApiResponse =
  /** status 200 The notifications are read */ EmptyBody;
export type MarkNotificationsReadApiArg = {
  notificationSelection: NotificationSelection;
};
export type ListPartRequestsApiResponse =
  /** status 200 Open requests oldest first; others newest first */ PartRequestPage;
export type ListPartRequestsApiArg = {
  status?: PartRequestStatus;
  /** Only open requests that stock cannot cover. */
  short?: boolean;
  /** The `next_cursor` of the previous page. */
  cursor?: string;
  /** The page size, from 1 to 200. The default is 50. */
  limit?: number;
};
export type CreatePartRequestApiResponse =
  /** status 200 The new request */ PartRequest;
export type CreatePartRequestApiArg = {
  newPartRequest: NewPartRequest;
};
export type CancelPartRequestApiResponse =
  /** status 200 The cancelled request */ PartRequest;
export type CancelPartRequestApiArg = {
  id: string;
};
export type IssuePartRequestApiResponse =
  /** status 200 The issued request */ PartRequest;
export type IssuePartRequestApiArg = {
  id: string;
};
export type RejectPartRequestApiResponse =
  /** status 200 The rejected request */ PartRequest;
export type RejectPartRequestApiArg = {
  id: string;
  partRequestRejection: PartRequestRejection;
};
export type ReturnPartRequestApiResponse =
  /** status 200 The request with its returned_qty */ PartRequest;
export type ReturnPartRequestApiArg = {
  id: string;
  partReturn: PartReturn;
};
export type ListPartsApiResponse = /** status 200 Parts by name */ PartPage;
export type ListPartsApiArg = {
  /** Part of a name or SKU. */
  q?: string;
  /** Only parts whose `on_hand` is at most their `min_level`. */
  lowStock?: boolean;
  /** Archived parts in place of active ones. */
  archived?: boolean;
  /** The `next_cursor` of the previous page. */
  cursor?: string;
  /** The page size, from 1 to 200. The default is 50. */
  limit?: number;
};
export type CreatePartApiResponse = /** status 200 The new part */ Part;
export type CreatePartApiArg = {
  newPart: NewPart;
};
export type GetPartApiResponse = /** status 200 The part */ Part;
export type GetPartApiArg = {
  id: string;
};
export type UpdatePartApiResponse = /** status 200 The updated part */ Part;
export type UpdatePartApiArg = {
  id: string;
  partUpdate: PartUpdate;
};
export type AdjustPartStockApiResponse =
  /** status 200 The part with its new stock */ Part;
export type AdjustPartStockApiArg = {
  id: string;
  stockAdjustment: StockAdjustment;
};
export type ArchivePartApiResponse = /** status 200 The archived part */ Part;
export type ArchivePartApiArg = {
  id: string;
};
export type ListStockMovementsApiResponse =
  /** status 200 Movements, newest first */ StockMovementPage;
export type ListStockMovementsApiArg = {
  id: string;
  /** The `next_cursor` of the previous page. */
  cursor?: string;
  /** The page size, from 1 to 200. The default is 50. */
  limit?: number;
};
export type RestorePartApiResponse =
  /** status 200 The part, active again */ Part;
export type RestorePartApiArg = {
  id: string;
};
export type ListPaymentsApiResponse =
  /** status 200 Payments, reversals and refunds, newest first */ PaymentPage;
export type ListPaymentsApiArg = {
  /** The first date, in the workshop's time zone. */
  from?: string;
  /** The last date. */
  to?: string;
  method?: PaymentMethod;
  /** The `next_cursor` of the previous page. */
  cursor?: string;
  /** The page size, from 1 to 200. The default is 50. */
  limit?: number;
};
export type GetReceiptDocumentApiResponse =
  /** status 200 The receipt as self-contained HTML */ string;
export type GetReceiptDocumentApiArg = {
  id: string;
};
export type ReversePaymentApiResponse = /** status 200 The reversal */ Payment;
export type ReversePaymentApiArg = {
  id: string;
  paymentReversalRequest: PaymentReversalRequest;
};
export type ListPayrollApiResponse =
  /** status 200 A month's entries by name */ PayrollPage;
export type ListPayrollApiArg = {
  /** `YYYY-MM`. The default is the current month in the workshop's time zone. */
  month?: string;
  /** Only entries that are not marked paid. */
  unpaid?: boolean;
  /** The `next_cursor` of the previous page. */
  cursor?: string;
  /** The page size, from 1 to 200. The default is 50. */
  limit?: number;
};
export type GeneratePayrollApiResponse =
  /** status 200 The month's first page */ PayrollPage;
export type GeneratePayrollApiArg = {
  payrollMonth: PayrollMonth;
};
export type PayPayrollApiResponse =
  /** status 200 The month's first page */ PayrollPage;
export type PayPayrollApiArg = {
  payrollMonth: PayrollMonth;
};
export type GetPayrollEntryApiResponse =
  /** status 200 The entry */ PayrollEntry;
export type GetPayrollEntryApiArg = {
  id: string;
};
export type DeletePayrollEntryApiResponse =
  /** status 200 The unpaid entry is deleted */ EmptyBody;
export type DeletePayrollEntryApiArg = {
  id: string;
};
export type UpdatePayrollEntryApiResponse =
  /** status 200 The updated entry */ PayrollEntry;
export type UpdatePayrollEntryApiArg = {
  id: string;
  payrollEntryUpdate: PayrollEntryUpdate;
};
export type GetPayslipDocumentApiResponse =
  /** status 200 The payslip as self-contained HTML */ string;
export type GetPayslipDocumentApiArg = {
  id: string;
};
export type PayPayrollEntryApiResponse =
  /** status 200 The paid, locked entry */ PayrollEntry;
export type PayPayrollEntryApiArg = {
  id: string;
};
export type ReopenPayrollEntryApiResponse =
  /** status 200 The entry, unpaid again */ PayrollEntry;
export type ReopenPayrollEntryApiArg = {
  id: string;
};
export type GetPortalHomeApiResponse =
  /** status 200 The customer's home */ PortalHome;
export type GetPortalHomeApiArg = void;
export type ListPortalInvoicesApiResponse =
  /** status 200 The caller's invoices, newest first */ PortalInvoicePage;
export type ListPortalInvoicesApiArg = {
  /** The `next_cursor` of the previous page. */
  cursor?: string;
  /** The page size, from 1 to 200. The default is 50. */
  limit?: number;
};
export type GetPortalInvoiceApiResponse =
  /** status 200 The caller's invoice */ PortalInvoiceDetail;
export type GetPortalInvoiceApiArg = {
  id: string;
};
export type GetPortalInvoiceDocumentApiResponse =
  /** status 200 The invoice as a self-contained page */ string;
export type GetPortalInvoiceDocumentApiArg = {
  id: string;
};
export type ListPortalOrdersApiResponse =
  /** status 200 The caller's orders, newest first */ PortalOrderPage;
export type ListPortalOrdersApiArg = {
  vehicleId?: string;
  /** The `next_cursor` of the previous page. */
  cursor?: string;
  /** The page size, from 1 to 200. The default is 50. */
  limit?: number;
};
export type GetPortalOrderApiResponse =
  /** status 200 The caller's order */ PortalOrderDetail;
export type GetPortalOrderApiArg = {
  id: string;
};
export type GetPortalReceiptDocumentApiResponse =
  /** status 200 The receipt as a self-contained page */ string;
export type GetPortalReceiptDocumentApiArg = {
  id: string;
};
export type SearchOwnRecordsApiResponse =
  /** status 200 The caller's own vehicles, orders and invoices that match */ SearchResults;
export type SearchOwnRecordsApiArg = {
  /** A plate, VIN, customer name or phone, order or invoice number, part name or SKU. */
  q: string;
};
export type GetReorderSuggestionApiResponse =
  /** status 200 Lines for a new draft */ ReorderSuggestion;
export type GetReorderSuggestionApiArg = {
  /** Suggests this part alone, in place of all low-stock parts. */
  partId?: string;
};
export type GetReportApiResponse = /** status 200 The period's report */ Report;
export type GetReportApiArg = {
  /** The first day. */
  from: string;
  /** The last day, which is included. */
  to: string;
};
export type ListReportDocumentsApiResponse =
  /** status 200 The documents that add up to the period's revenue or tax */ ReportDocumentPage;
export type ListReportDocumentsApiArg = {
  /** The first day. */
  from: string;
  /** The last day, which is included. */
  to: string;
  metric: "revenue" | "tax_collected";
  /** The `next_cursor` of the previous page. */
  cursor?: string;
  /** The page size, from 1 to 200. The default is 50. */
  limit?: number;
};
export type SearchWorkshopApiResponse =
  /** status 200 The matches that the caller's roles may see */ SearchResults;
export type SearchWorkshopApiArg = {
  /** A plate, VIN, customer name or phone, order or invoice number, part name or SKU. */
  q: string;
};
export type ListServicePackagesApiResponse =
  /** status 200 Every package, oldest first */ ServicePackageList;
export type ListServicePackagesApiArg = void;
export type CreateServicePackageApiResponse =
  /** status 200 The new package */ ServicePackage;
export type CreateServicePackageApiArg = {
  servicePackageInput: ServicePackageInput;
};
export type DeleteServicePackageApiResponse =
  /** status 200 The package is deleted */ EmptyBody;
export type DeleteServicePackageApiArg = {
  id: string;
};
export type UpdateServicePackageApiResponse =
  /** status 200 The updated package */ ServicePackage;
export type UpdateServicePackageApiArg = {
  id: string;
  servicePackageUpdate: ServicePackageUpdate;
};
export type GetStageCountsApiResponse =
  /** status 200 The open orders of each stage */ StageCounts;
export type GetStageCountsApiArg = void;
export type ListSupplierBillsApiResponse =
  /** status 200 Bills by due date */ SupplierBillPage;
export type ListSupplierBillsApiArg = {
  /** `unpaid` includes overdue bills. */
  status?: SupplierBillStatus;
  supplierId?: string;
  /** The `next_cursor` of the previous page. */
  cursor?: string;
  /** The page size, from 1 to 200. The default is 50. */
  limit?: number;
};
export type CreateSupplierBillApiResponse =
  /** status 200 The new bill */ SupplierBill;
export type CreateSupplierBillApiArg = {
  supplierBillInput: SupplierBillInput;
};
export type GetSupplierBillApiResponse =
  /** status 200 The bill */ SupplierBill;
export type GetSupplierBillApiArg = {
  id: string;
};
export type DeleteSupplierBillApiResponse =
  /** status 200 The unpaid bill is deleted */ EmptyBody;
export type DeleteSupplierBillApiArg = {
  id: string;
};
export type UpdateSupplierBillApiResponse =
  /** status 200 The updated bill */ SupplierBill;
export type UpdateSupplierBillApiArg = {
  id: string;
  supplierBillUpdate: SupplierBillUpdate;
};
export type PaySupplierBillApiResponse =
  /** status 200 The paid bill */ SupplierBill;
export type PaySupplierBillApiArg = {
  id: string;
};
export type ReopenSupplierBillApiResponse =
  /** status 200 The bill, unpaid again */ SupplierBill;
export type ReopenSupplierBillApiArg = {
  id: string;
};
export type ListSupplierOrdersApiResponse =
  /** status 200 Orders, newest first */ SupplierOrderPage;
export type ListSupplierOrdersApiArg = {
  status?: SupplierOrderStatus;
  supplierId?: string;
  /** The `next_cursor` of the previous page. */
  cursor?: string;
  /** The page size, from 1 to 200. The default is 50. */
  limit?: number;
};
export type CreateSupplierOrderApiResponse =
  /** status 200 The new draft */ SupplierOrderDetail;
export type CreateSupplierOrderApiArg = {
  supplierOrderDraft: SupplierOrderDraft;
};
export type GetSupplierOrderApiResponse =
  /** status 200 The order */ SupplierOrderDetail;
export type GetSupplierOrderApiArg = {
  id: string;
};
export type UpdateSupplierOrderApiResponse =
  /** status 200 The updated draft */ SupplierOrderDetail;
export type UpdateSupplierOrderApiArg = {
  id: string;
  supplierOrderUpdate: SupplierOrderUpdate;
};
export type CancelSupplierOrderApiResponse =
  /** status 200 The cancelled order */ SupplierOrderDetail;
export type CancelSupplierOrderApiArg = {
  id: string;
};
export type CloseSupplierOrderApiResponse =
  /** status 200 The order, closed short */ SupplierOrderDetail;
export type CloseSupplierOrderApiArg = {
  id: string;
};
export type ReceiveSupplierOrderApiResponse =
  /** status 200 The order with its receipts */ SupplierOrderDetail;
export type ReceiveSupplierOrderApiArg = {
  id: string;
  supplierReceipt: SupplierReceipt;
};
export type SubmitSupplierOrderApiResponse =
  /** status 200 The submitted order */ SupplierOrderDetail;
export type SubmitSupplierOrderApiArg = {
  id: string;
};
export type ListSuppliersApiResponse =
  /** status 200 Suppliers by name */ SupplierPage;
export type ListSuppliersApiArg = {
  /** Part of a name or phone. */
  q?: string;
  /** Archived suppliers in place of active ones. */
  archived?: boolean;
  /** The `next_cursor` of the previous page. */
  cursor?: string;
  /** The page size, from 1 to 200. The default is 50. */
  limit?: number;
};
export type CreateSupplierApiResponse =
  /** status 200 The new supplier */ Supplier;
export type CreateSupplierApiArg = {
  newSupplier: NewSupplier;
};
export type GetSupplierApiResponse = /** status 200 The supplier */ Supplier;
export type GetSupplierApiArg = {
  id: string;
};
export type UpdateSupplierApiResponse =
  /** status 200 The updated supplier */ Supplier;
export type UpdateSupplierApiArg = {
  id: string;
  supplierUpdate: SupplierUpdate;
};
export type ArchiveSupplierApiResponse =
  /** status 200 The archived supplier */ Supplier;
export type ArchiveSupplierApiArg = {
  id: string;
};
export type RestoreSupplierApiResponse =
  /** status 200 The supplier, active again */ Supplier;
export type RestoreSupplierApiArg = {
  id: string;
};
export type AssignTaskApiResponse = /** status 200 The reassigned task */ Task;
export type AssignTaskApiArg = {
  id: string;
  taskAssignee: TaskAssignee;
};
export type CancelTaskApiResponse =
  /** status 200 The cancelled unbilled task */ Task;
export type CancelTaskApiArg = {
  id: string;
  actionTime: ActionTime;
};
export type CompleteTaskApiResponse = /** status 200 The done task */ Task;
export type CompleteTaskApiArg = {
  id: string;
  actionTime: ActionTime;
};
export type PauseTaskApiResponse =
  /** status 200 The task, to do again with its time kept */ Task;
export type PauseTaskApiArg = {
  id: string;
  actionTime: ActionTime;
};
export type ReopenTaskApiResponse =
  /** status 200 The task, to do again */ Task;
export type ReopenTaskApiArg = {
  id: string;
  actionTime: ActionTime;
};
export type StartTaskApiResponse = /** status 200 The started task */ Task;
export type StartTaskApiArg = {
  id: string;
  actionTime: ActionTime;
};
export type ListTechniciansApiResponse =
  /** status 200 Technicians, then owners */ TechnicianList;
export type ListTechniciansApiArg = void;
export type CreateVehicleApiResponse =
  /** status 200 The new vehicle */ Vehicle;
export type CreateVehicleApiArg = {
  newVehicle: NewVehicle;
};
export type GetVehicleApiResponse = /** status 200 The vehicle */ Vehicle;
export type GetVehicleApiArg = {
  id: string;
};
export type DeleteVehicleApiResponse =
  /** status 200 The vehicle is deleted */ EmptyBody;
export type DeleteVehicleApiArg = {
  id: string;
};
export type UpdateVehicleApiResponse =
  /** status 200 The updated vehicle */ Vehicle;
export type UpdateVehicleApiArg = {
  id: string;
  vehicleUpdate: VehicleUpdate;
};
export type ListDeclinedLinesApiResponse =
  /** status 200 Declined work, newest first */ DeclinedLineList;
export type ListDeclinedLinesApiArg = {
  id: string;
};
export type TransferVehicleApiResponse =
  /** status 200 The vehicle with its new owner */ Vehicle;
export type TransferVehicleApiArg = {
  id: string;
  vehicleTransfer: VehicleTransfer;
};
export type ListVehicleVisitsApiResponse =
  /** status 200 The service history, newest first */ VehicleVisitPage;
export type ListVehicleVisitsApiArg = {
  id: string;
  /** The `next_cursor` of the previous page. */
  cursor?: string;
  /** The page size, from 1 to 200. The default is 50. */
  limit?: number;
};
export type ListWorkOrdersApiResponse =
  /** status 200 Work orders, newest first */ WorkOrderPage;
export type ListWorkOrdersApiArg = {
  stage?: Stage;
  view?: WorkOrderView;
  customerId?: string;
  vehicleId?: string;
  /** An order number, or part of a plate, VIN, make, model, customer name or phone. */
  q?: string;
  /** The `next_cursor` of the previous page. */
  cursor?: string;
  /** The page size, from 1 to 200. The default is 50. */
  limit?: number;
};
export type CreateWorkOrderApiResponse =
  /** status 200 The new work order */ CheckedInWorkOrder;
export type CreateWorkOrderApiArg = {
  newWorkOrder: NewWorkOrder;
};
export type GetWorkOrderApiResponse =
  /** status 200 The work order */ WorkOrderDetail;
export type GetWorkOrderApiArg = {
  id: string;
};
export type UpdateWorkOrderApiResponse =
  /** status 200 The updated order */ WorkOrderDetail;
export type UpdateWorkOrderApiArg = {
  id: string;
  workOrderUpdate: WorkOrderUpdate;
};
export type GetOrderBillingApiResponse =
  /** status 200 The order's approved total and balance */ OrderBilling;
export type GetOrderBillingApiArg = {
  id: string;
};
export type CancelWorkOrderApiResponse =
  /** status 200 The cancelled order */ WorkOrderDetail;
export type CancelWorkOrderApiArg = {
  id: string;
  cancellation: Cancellation;
};
export type RecordCorrectedLinesApiResponse =
  /** status 200 The estimate that holds the lines */ Estimate;
export type RecordCorrectedLinesApiArg = {
  id: string;
  lineCorrection: LineCorrection;
};
export type WithdrawEstimateLineApiResponse =
  /** status 200 The line's estimate */ Estimate;
export type WithdrawEstimateLineApiArg = {
  id: string;
  lineId: string;
  lineWithdrawal: LineWithdrawal;
};
export type ListEstimatesApiResponse =
  /** status 200 The order's estimates */ EstimateOverview;
export type ListEstimatesApiArg = {
  id: string;
};
export type SaveEstimateApiResponse = /** status 200 The draft */ Estimate;
export type SaveEstimateApiArg = {
  id: string;
  estimateDraft: EstimateDraft;
};
export type RecordEstimateResponseApiResponse =
  /** status 200 The answered estimate */ Estimate;
export type RecordEstimateResponseApiArg = {
  id: string;
  estimateId: string;
  recordedEstimateResponse: RecordedEstimateResponse;
};
export type SendEstimateApiResponse =
  /** status 200 The approval link */ SentEstimate;
export type SendEstimateApiArg = {
  id: string;
  estimateId: string;
  estimateDelivery: EstimateDelivery;
};
export type GetEstimateSignatureApiResponse =
  /** status 200 The customer's signature */ EstimateSignature;
export type GetEstimateSignatureApiArg = {
  id: string;
  estimateId: string;
};
export type WithdrawEstimateApiResponse =
  /** status 200 The estimate is withdrawn */ EmptyBody;
export type WithdrawEstimateApiArg = {
  id: string;
  estimateId: string;
  emptyBody: EmptyBody;
};
export type ListWorkOrderEventsApiResponse =
  /** status 200 The history, newest first */ WorkOrderEventPage;
export type ListWorkOrderEventsApiArg = {
  id: string;
  /** The `next_cursor` of the previous page. */
  cursor?: string;
  /** The page size, from 1 to 200. The default is 50. */
  limit?: number;
};
export type FinishInspectionApiResponse =
  /** status 200 The finished inspection */ Inspection;
export type FinishInspectionApiArg = {
  id: string;
  actionTime: ActionTime;
};
export type HandOverWorkOrderApiResponse =
  /** status 200 The delivered order */ WorkOrderDetail;
export type HandOverWorkOrderApiArg = {
  id: string;
  handover: Handover;
};
export type GetInspectionApiResponse =
  /** status 200 The rated and unrated items */ Inspection;
export type GetInspectionApiArg = {
  id: string;
};
export type RateInspectionItemsApiResponse =
  /** status 200 The inspection with the new ratings */ Inspection;
export type RateInspectionItemsApiArg = {
  id: string;
  inspectionRatings: InspectionRatings;
};
export type GetInvoicePreviewApiResponse =
  /** status 200 What the final invoice would bill */ InvoicePreview;
export type GetInvoicePreviewApiArg = {
  id: string;
  discountAmount?: string;
  discountPercent?: string;
};
export type IssueInvoiceApiResponse =
  /** status 200 The final invoice */ Invoice;
export type IssueInvoiceApiArg = {
  id: string;
  newInvoice: NewInvoice;
};
export type GetJobCardDocumentApiResponse =
  /** status 200 The job card as self-contained HTML */ string;
export type GetJobCardDocumentApiArg = {
  id: string;
};
export type AddWorkOrderNoteApiResponse =
  /** status 200 The new note */ WorkOrderNote;
export type AddWorkOrderNoteApiArg = {
  id: string;
  newWorkOrderNote: NewWorkOrderNote;
};
export type AddPhotoApiResponse = /** status 200 The attached photo */ Photo;
export type AddPhotoApiArg = {
  id: string;
  newPhoto: NewPhoto;
};
export type DeletePhotoApiResponse =
  /** status 200 The photo is deleted */ EmptyBody;
export type DeletePhotoApiArg = {
  id: string;
  photoId: string;
};
export type RecordPrepaymentApiResponse =
  /** status 200 The paid prepayment invoice */ Invoice;
export type RecordPrepaymentApiArg = {
  id: string;
  newPayment: NewPayment;
};
export type StartQuickJobApiResponse =
  /** status 200 The approved estimate */ Estimate;
export type StartQuickJobApiArg = {
  id: string;
  quickJob: QuickJob;
};
export type CreateTaskApiResponse =
  /** status 200 The new unbilled task */ Task;
export type CreateTaskApiArg = {
  id: string;
  newTask: NewTask;
};
export type GetWorkshopApiResponse =
  /** status 200 The current workshop */ Workshop;
export type GetWorkshopApiArg = void;
export type UpdateWorkshopApiResponse =
  /** status 200 The updated workshop */ Workshop;
export type UpdateWorkshopApiArg = {
  workshopInput: WorkshopInput;
};
export type CloseWorkshopApiResponse =
  /** status 200 The workshop is closed */ EmptyBody;
export type CloseWorkshopApiArg = void;
export type RegenerateWorkshopCodeApiResponse =
  /** status 200 The workshop with its new code */ Workshop;
export type RegenerateWorkshopCodeApiArg = void;
export type GetCurrencyLockApiResponse =
  /** status 200 Whether currency and country are fixed */ CurrencyLock;
export type GetCurrencyLockApiArg = void;
export type UpdateTaxProfileApiResponse =
  /** status 200 The updated workshop */ Workshop;
export type UpdateTaxProfileApiArg = {
  taxProfileUpdate: TaxProfileUpdate;
};
export type CreateWorkshopApiResponse =
  /** status 200 The workshop, owned by the caller */ Workshop;
export type CreateWorkshopApiArg = {
  workshopInput: WorkshopInput;
};
export type AppointmentDay = {
  /** The number of appointments that are not cancelled. */
  appointment_count: number;
  date: string;
};
export type AppointmentDayList = {
  items: AppointmentDay[];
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
export type AccountErrorCode =
  | "invalid_credentials"
  | "email_taken"
  | "wrong_password"
  | "invalid_email_code"
  | "invalid_id_token"
  | "email_confirmation_required"
  | "email_not_verified"
  | "identity_taken";
export type WorkshopErrorCode =
  | "invalid_join_code"
  | "already_member"
  | "last_owner"
  | "membership_removed"
  | "membership_not_pending"
  | "currency_locked"
  | "currency_changed";
export type CustomerErrorCode =
  | "customer_has_orders"
  | "customer_already_linked"
  | "vehicle_has_orders"
  | "vehicle_has_open_order"
  | "appointment_not_booked"
  | "photo_limit_reached";
export type WorkOrderErrorCode =
  | "invalid_stage"
  | "work_order_closed"
  | "work_order_invoiced"
  | "handover_needs_invoice"
  | "handover_needs_payment"
  | "not_a_technician"
  | "invalid_task_status"
  | "task_is_billed"
  | "inspection_empty"
  | "too_many_inspection_items";
export type EstimateErrorCode =
  | "estimate_expired"
  | "estimate_replaced"
  | "estimate_withdrawn"
  | "estimate_already_answered"
  | "estimate_already_open"
  | "estimate_blocked_by_invoice"
  | "estimate_line_not_billable"
  | "correction_not_allowed"
  | "customer_email_missing";
export type InvoiceErrorCode =
  | "tax_profile_incomplete"
  | "buyer_address_incomplete"
  | "order_cancelled"
  | "already_invoiced"
  | "nothing_to_invoice"
  | "estimate_awaiting_response"
  | "invoice_total_changed"
  | "prepayments_exceed_total"
  | "prepayment_exceeds_limit"
  | "prepayment_locked"
  | "invoice_not_voidable"
  | "invoice_not_payable"
  | "payment_exceeds_balance"
  | "payment_not_reversible";
export type StoreErrorCode =
  | "insufficient_stock"
  | "part_archived"
  | "sku_in_use"
  | "part_request_resolved"
  | "return_exceeds_issued"
  | "supplier_archived"
  | "supplier_order_status_changed"
  | "supplier_order_partly_received"
  | "receipt_exceeds_outstanding";
export type ExpenseErrorCode = "supplier_bill_paid" | "payroll_entry_paid";
export type TransferErrorCode =
  | "unsupported_file"
  | "unsupported_encoding"
  | "empty_file"
  | "too_many_rows"
  | "file_expands_too_much"
  | "missing_columns";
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
export type AppointmentStatus = "booked" | "arrived" | "cancelled";
export type VehicleSummary = {
  colour?: string | null;
  id: string;
  make: string;
  model: string;
  plate?: string | null;
  vin?: string | null;
  year?: number | null;
};
export type Appointment = {
  customer_id: string;
  customer_name: string;
  customer_phone?: string | null;
  id: string;
  note?: string | null;
  starts_at: string;
  status: AppointmentStatus;
  vehicle?: VehicleSummary | null;
  vehicle_id?: string | null;
};
export type AppointmentPage = {
  items: Appointment[];
  next_cursor?: string | null;
  total_count: number;
};
export type AppointmentDetails = {
  customer_id: string;
  note?: string | null;
  starts_at: string;
  /** One of the customer's vehicles. */
  vehicle_id?: string | null;
};
export type AppointmentUpdate = {
  customer_id?: string | null;
  note?: string | null;
  starts_at?: string | null;
  vehicle_id?: string | null;
};
export type AssignmentKind = "inspection" | "task";
export type TaskStatus = "todo" | "started" | "done" | "cancelled";
export type Assignment = {
  complaint: string;
  /** Null for an inspection. */
  description?: string | null;
  description_ar?: string | null;
  done_at?: string | null;
  /** The id of the task, or of the order for an inspection. */
  id: string;
  issued_part_count: number;
  kind: AssignmentKind;
  priority: number;
  promised_at?: string | null;
  requested_part_count: number;
  started_at?: string | null;
  status: TaskStatus;
  vehicle: VehicleSummary;
  work_order_id: string;
  work_order_number: number;
  worked_seconds: number;
};
export type AssignmentPage = {
  items: Assignment[];
  next_cursor?: string | null;
  total_count: number;
};
export type TokenPair = {
  access_token: string;
  refresh_token: string;
};
export type EmailConfirmation = {
  code: string;
  email: string;
};
export type Locale = "ar" | "en";
export type ProviderSignIn = {
  /** Apple's code from a native iOS sign-in. */
  authorization_code?: string | null;
  /** The name of a new account. Apple gives it to the app once, and not in the token. */
  display_name?: string | null;
  email_confirmation?: EmailConfirmation | null;
  id_token: string;
  locale?: Locale | null;
  /** The raw nonce, whose hexadecimal SHA-256 is in the token. It works once. */
  nonce: string;
};
export type Credentials = {
  email: string;
  password: string;
};
export type EmptyBody = object;
export type RefreshTokenBody = {
  refresh_token: string;
};
export type PasswordReset = {
  code: string;
  email: string;
  password: string;
};
export type PasswordResetRequest = {
  email: string;
};
export type IdentityProvider = "google" | "apple";
export type ProviderEmailCodeRequest = {
  email: string;
  id_token: string;
  locale?: Locale | null;
  nonce: string;
  provider: IdentityProvider;
};
export type ConfiguredProvider = {
  /** Open it in the system browser, with `nonce` (the nonce's SHA-256) and `state` appended. */
  authorization_url: string;
  provider: IdentityProvider;
  /** The browser returns here. The fragment holds `state`, and `id_token` or `error`. */
  redirect_url: string;
};
export type ProviderList = {
  items: ConfiguredProvider[];
};
export type Registration = {
  display_name: string;
  email: string;
  locale?: Locale | null;
  password: string;
};
export type ChecklistItem = {
  id: string;
  name: string;
  name_ar?: string | null;
  section: string;
  section_ar?: string | null;
};
export type Checklist = {
  items: ChecklistItem[];
};
export type ChecklistItemInput = {
  name: string;
  name_ar?: string | null;
  section: string;
  section_ar?: string | null;
};
export type ChecklistItemUpdate = {
  name?: string | null;
  name_ar?: string | null;
  section?: string | null;
  section_ar?: string | null;
};
export type ChecklistOrder = {
  /** The items in their new order. Items that are left out follow, in their current order. */
  item_ids: string[];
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
export type Stage =
  | "checked_in"
  | "inspecting"
  | "awaiting_approval"
  | "in_progress"
  | "ready"
  | "delivered"
  | "cancelled";
export type VehicleOpenOrder = {
  id: string;
  number: number;
  stage: Stage;
};
export type Vehicle = VehicleSummary & {
  customer_id: string;
  customer_name: string;
  /** The reading at the latest check-in. */
  last_odometer?: number | null;
  last_visit_at?: string | null;
  open_work_order?: VehicleOpenOrder | null;
  /** The normalized spellings of the plate, VIN, make and model, for searching offline. */
  search_text: string;
};
export type CustomerListItem = {
  email?: string | null;
  id: string;
  name: string;
  phone?: string | null;
  /** The normalized spellings of the name, phone and email, for searching offline. */
  search_text: string;
  vehicles: Vehicle[];
};
export type CustomerPage = {
  items: CustomerListItem[];
  next_cursor?: string | null;
};
export type Address = {
  building_number?: string | null;
  city?: string | null;
  district?: string | null;
  postal_code?: string | null;
  street?: string | null;
};
export type CustomerAccount = {
  display_name: string;
  email: string;
  user_id: string;
};
export type Customer = {
  address: Address;
  created_at: string;
  email?: string | null;
  /** Whether a work order refers to the customer or one of their vehicles, which blocks deletion. */
  has_orders: boolean;
  id: string;
  last_visit_at?: string | null;
  linked_account?: CustomerAccount | null;
  locale: Locale;
  name: string;
  payment_terms_days: number;
  phone?: string | null;
  tax_number?: string | null;
  /** Other accounts that opened an approval link of this customer. */
  unconfirmed_accounts: CustomerAccount[];
  vehicles: Vehicle[];
};
export type VehicleDetails = {
  colour?: string | null;
  make: string;
  model: string;
  plate?: string | null;
  vin?: string | null;
  year?: number | null;
};
export type NewCustomer = {
  address?: Address | null;
  email?: string | null;
  /** A client-chosen id. Repeating it returns the stored customer. */
  id?: string | null;
  locale?: Locale | null;
  name: string;
  /** Only the owner may set a value other than 0. */
  payment_terms_days?: number | null;
  phone?: string | null;
  tax_number?: string | null;
  vehicle?: VehicleDetails | null;
};
export type AddressUpdate = {
  building_number?: string | null;
  city?: string | null;
  district?: string | null;
  postal_code?: string | null;
  street?: string | null;
};
export type CustomerUpdate = {
  address?: AddressUpdate | null;
  email?: string | null;
  locale?: Locale | null;
  name?: string | null;
  /** Only the owner may send this field. */
  payment_terms_days?: number | null;
  phone?: string | null;
  tax_number?: string | null;
};
export type CustomerLinkCode = {
  code: string;
  expires_at: string;
};
export type Money = string;
export type PaymentKind = "payment" | "reversal" | "refund";
export type PaymentMethod = "cash" | "card" | "transfer";
export type Payment = {
  /** Negative for a reversal or refund. */
  amount: Money;
  id: string;
  invoice_id: string;
  kind: PaymentKind;
  method: PaymentMethod;
  /** The payment that a reversal or refund undoes, and why. */
  original_payment_id?: string | null;
  reason?: string | null;
  receipt_no: string;
  received_at: string;
  undone_by?: PaymentKind | null;
};
export type CustomerPaymentAllocation = {
  /** One payment per invoice, oldest invoice first. */
  items: Payment[];
};
export type NewPayment = {
  amount: string;
  method: PaymentMethod;
};
export type StatementEntryKind =
  "final" | "prepayment" | "credit_note" | "payment" | "reversal" | "refund";
export type StatementEntry = {
  /** Positive when it adds to what the customer owes. */
  amount: Money;
  /** What the customer owes after this entry. */
  balance: Money;
  invoice_id: string;
  kind: StatementEntryKind;
  /** An invoice or receipt number. */
  number: string;
  occurred_at: string;
  plate?: string | null;
};
export type CustomerStatement = {
  /** Invoices less credit notes. */
  billed_amount: Money;
  closing_balance: Money;
  /** What the customer owes now, whatever the period. */
  current_balance: Money;
  customer_name: string;
  /** Oldest first. */
  entries: StatementEntry[];
  from: string;
  open_invoice_count: number;
  opening_balance: Money;
  /** Payments less reversals and refunds. */
  paid_amount: Money;
  to: string;
};
export type LineDecision = "pending" | "approved" | "declined";
export type MediaUrls = {
  id: string;
  thumbnail_url: string;
  url: string;
};
export type InspectionRating = "ok" | "attention" | "urgent";
export type ApprovalFinding = {
  note?: string | null;
  photos: MediaUrls[];
  rating: InspectionRating;
};
export type LineKind = "labour" | "part";
export type Quantity = string;
export type ApprovalLine = {
  decision: LineDecision;
  description: string;
  description_ar?: string | null;
  finding?: ApprovalFinding | null;
  id: string;
  is_withdrawn: boolean;
  kind: LineKind;
  line_total: Money;
  line_total_with_tax?: Money | null;
  qty: Quantity;
  taxable: boolean;
  unit_price: Money;
};
export type PortalWorkshop = {
  city?: string | null;
  currency: string;
  id: string;
  logo?: MediaUrls | null;
  minor_units: number;
  name: string;
  odometer_unit: OdometerUnit;
  phone?: string | null;
  tax_name: string;
  time_zone: string;
};
export type Approval = {
  expires_at?: string | null;
  /** Whether the order already had approved work when this estimate was made. */
  is_supplementary: boolean;
  lines: ApprovalLine[];
  /** Null while the estimate awaits an answer. */
  responded_at?: string | null;
  signer_name?: string | null;
  /** The totals cover every line before the answer, and the approved lines after it. */
  subtotal: Money;
  tax: Money;
  tax_rate: Quantity;
  total: Money;
  vehicle: VehicleSummary;
  work_order_id: string;
  work_order_number: number;
  workshop: PortalWorkshop;
};
export type ApprovalAccess = "customer" | "order" | "staff_preview";
export type ApprovalLinkResult = {
  access: ApprovalAccess;
};
export type EstimateResponse = {
  /** Every other line is declined. */
  approved_line_ids: string[];
  /** A PNG data URL. */
  signature?: string | null;
  signer_name: string;
};
export type GettingStarted = {
  has_customers: boolean;
  has_parts: boolean;
  has_team: boolean;
};
export type OpenBalance = {
  amount: Money;
  count: number;
  earliest_due_date?: string | null;
};
export type MoneyFigures = {
  collected_today: Money;
  invoiced_today: Money;
  overdue_bills: OpenBalance;
  overdue_invoices: OpenBalance;
  unpaid_invoices: OpenBalance;
};
export type DelayedOrder = {
  promised_at: string;
  vehicle: VehicleSummary;
};
export type StageCounts = {
  awaiting_approval: number;
  checked_in: number;
  in_progress: number;
  inspecting: number;
  ready: number;
};
export type ViewCounts = {
  awaiting_estimate: number;
  delivered_today: number;
  delivered_without_invoice: number;
  late: number;
  ready_to_invoice: number;
  stalled_estimate: number;
  unassigned_tasks: number;
};
export type OrderFigures = {
  most_delayed?: DelayedOrder | null;
  stages: StageCounts;
  views: ViewCounts;
};
export type OwnerHome = {
  getting_started?: GettingStarted | null;
  /** True for a Saudi workshop that lacks a detail which its invoices require. */
  is_tax_profile_incomplete: boolean;
  join_request_count: number;
  money: MoneyFigures;
  orders: OrderFigures;
  shortage_count: number;
  today: string;
};
export type EstimateState =
  "awaiting" | "approved" | "declined" | "expired" | "withdrawn";
export type PaymentState = "not_invoiced" | "unpaid" | "on_terms" | "paid";
export type WorkOrderSummary = {
  balance?: Money | null;
  closed_at?: string | null;
  complaint: string;
  created_at: string;
  customer_id: string;
  customer_locale: Locale;
  customer_name: string;
  estimate_state?: EstimateState | null;
  estimate_viewed_at?: string | null;
  id: string;
  /** The final invoice that stands, if any. */
  invoice_id?: string | null;
  /** The inspection is finished and no estimate has been sent. */
  is_awaiting_estimate: boolean;
  is_late: boolean;
  is_possible_duplicate: boolean;
  is_waiting_for_parts: boolean;
  number: number;
  odometer: number;
  payment_state: PaymentState;
  priority: number;
  promised_at?: string | null;
  stage: Stage;
  uninvoiced_total?: Money | null;
  vehicle: VehicleSummary;
};
export type ReceptionHome = {
  /** Today's appointments that are not cancelled. */
  appointment_count: number;
  /** The first of today's appointments whose customer has not arrived. */
  appointments: Appointment[];
  orders: OrderFigures;
  /** The first orders in the `ready` stage. */
  ready_orders: WorkOrderSummary[];
  today: string;
};
export type AssignmentCounts = {
  done: number;
  started: number;
  todo: number;
};
export type TechnicianHome = {
  /** The first 100 jobs, in working order. */
  assignments: Assignment[];
  counts: AssignmentCounts;
};
export type PartUnit = "piece" | "litre";
export type Part = {
  cost?: Money | null;
  id: string;
  is_archived: boolean;
  is_low_stock: boolean;
  min_level: Quantity;
  name: string;
  name_ar?: string | null;
  on_hand: Quantity;
  /** The quantity that suppliers have yet to deliver. */
  on_order: Quantity;
  price?: Money | null;
  sku: string;
  unit: PartUnit;
};
export type PartPage = {
  items: Part[];
  next_cursor?: string | null;
  /** Counted for the low-stock filter only. */
  total_count?: number | null;
};
export type SupplierOrderStatus =
  "draft" | "ordered" | "received" | "cancelled";
export type SupplierOrder = {
  closed_at?: string | null;
  created_at: string;
  id: string;
  /** Some of the ordered quantity has arrived and some has not. A `received` order is then
    closed short. */
  is_partly_received: boolean;
  line_count: number;
  number: number;
  ordered_at?: string | null;
  status: SupplierOrderStatus;
  supplier_id: string;
  supplier_name: string;
  supplier_phone?: string | null;
  /** Receipts at their own costs, plus what is still expected at the ordered costs. */
  total: Money;
};
export type SupplierOrderPage = {
  items: SupplierOrder[];
  next_cursor?: string | null;
  /** Counted for drafts and submitted orders only. */
  total_count?: number | null;
};
export type PartSummary = {
  id: string;
  name: string;
  name_ar?: string | null;
  sku: string;
  unit: PartUnit;
};
export type PartRequestStatus =
  "requested" | "issued" | "rejected" | "cancelled";
export type PartRequest = {
  created_at: string;
  id: string;
  /** The request is open and `qty` exceeds `on_hand`. */
  is_short: boolean;
  /** The approved estimate line that created the request. */
  line_id?: string | null;
  on_hand: Quantity;
  on_order: Quantity;
  part: PartSummary;
  part_id: string;
  qty: Quantity;
  /** The requesting member, or else the order's technician. */
  recipient_name?: string | null;
  rejection_reason?: string | null;
  /** The requesting membership; null when an estimate line created the request. */
  requested_by?: string | null;
  resolved_at?: string | null;
  returned_qty: Quantity;
  status: PartRequestStatus;
  vehicle: VehicleSummary;
  work_order_id: string;
  work_order_number: number;
};
export type PartRequestPage = {
  items: PartRequest[];
  next_cursor?: string | null;
  /** Counted for open requests only. */
  total_count?: number | null;
};
export type StorekeeperHome = {
  low_stock: PartPage;
  on_order: SupplierOrderPage;
  requested: PartRequestPage;
};
export type MethodAmount = {
  amount: Money;
  method: PaymentMethod;
};
export type PayrollSummary = {
  /** Active members, other than owners, who have neither base pay nor an entry: generating skips them. */
  missing_base_count: number;
  /** Members who have base pay but no entry: generating adds them. */
  missing_entry_count: number;
  month: string;
  month_amount: Money;
  month_count: number;
  total_amount: Money;
  /** The entries that the filter selects. The other figures cover the whole month. */
  total_count: number;
  unpaid_amount: Money;
  unpaid_count: number;
};
export type DailyAmount = {
  amount: Money;
  date: string;
};
export type Period = {
  /** The first day. */
  from: string;
  /** The last day, which is included. */
  to: string;
};
export type RecentCollections = {
  amount: Money;
  days: DailyAmount[];
  period: Period;
};
export type AccountantHome = {
  collected_by_method: MethodAmount[];
  money: MoneyFigures;
  order_views: ViewCounts;
  /** The current month's payroll. */
  payroll: PayrollSummary;
  /** The approved total of the orders in the `ready_to_invoice` view. */
  ready_to_invoice_amount: Money;
  recent_collections: RecentCollections;
  today: string;
  unpaid_bills: OpenBalance;
};
export type Home =
  | (OwnerHome & {
      role: "owner";
    })
  | (ReceptionHome & {
      role: "reception";
    })
  | (TechnicianHome & {
      role: "technician";
    })
  | (StorekeeperHome & {
      role: "storekeeper";
    })
  | (AccountantHome & {
      role: "accountant";
    });
export type Role =
  "owner" | "reception" | "technician" | "storekeeper" | "accountant";
export type ImportField =
  | "reference"
  | "name"
  | "last_name"
  | "phone"
  | "email"
  | "locale"
  | "tax_number"
  | "building_number"
  | "street"
  | "district"
  | "city"
  | "postal_code"
  | "payment_terms_days"
  | "plate"
  | "vin"
  | "make"
  | "model"
  | "year"
  | "colour"
  | "sku"
  | "name_ar"
  | "unit"
  | "on_hand"
  | "min_level"
  | "cost"
  | "price";
export type ImportColumn = {
  example: string;
  field?: ImportField | null;
  header: string;
};
export type ImportExample = {
  details: string[];
  title: string;
};
export type RowErrorCode =
  | "required"
  | "too_long"
  | "invalid_characters"
  | "invalid_email"
  | "invalid_value"
  | "invalid_number"
  | "invalid_tax_number"
  | "invalid_building_number"
  | "invalid_postal_code"
  | "unknown_unit"
  | "unknown_language"
  | "out_of_range"
  | "too_many_decimals"
  | "ambiguous_number"
  | "truncated_number"
  | "unexpected_date"
  | "formula_error"
  | "unclosed_quote"
  | "extra_cells"
  | "duplicate_sku"
  | "vehicle_has_other_owner"
  | "owner_only";
export type RowError = {
  code: RowErrorCode;
  field?: ImportField | null;
  /** The row's number in the file, from 1. */
  row: number;
  value: string;
};
export type ImportResult = {
  available_fields: ImportField[];
  columns: ImportColumn[];
  /** New customers or parts. */
  created_count: number;
  created_vehicle_count: number;
  /** Rows that are left out because of an error. */
  error_count: number;
  /** The first few new records. */
  examples: ImportExample[];
  /** Whether the first table row is known to be a header. */
  is_header_recognized: boolean;
  /** Required fields that no column holds. While there is one, no row is read. */
  missing_fields: ImportField[];
  /** The first 1,000 of them. */
  row_errors: RowError[];
  /** Rows whose records the workshop already has. They change nothing. */
  skipped_count: number;
};
export type ImportUpload = {
  /** A CSV or XLSX file of at most 10 MiB and 50,000 rows. */
  file: Blob;
};
export type ImportProgress = {
  /** Rows that are saved, skipped or left out. */
  processed_row_count: number;
  /** The data rows of the file. */
  total_row_count: number;
};
export type InvoiceKind = "final" | "prepayment" | "credit_note";
export type InvoiceStatus = "unpaid" | "partial" | "paid" | "void";
export type InvoiceListItem = {
  balance: Money;
  /** The total less prepayments; negative on a credit note. */
  billed_amount: Money;
  customer_id: string;
  customer_name: string;
  due_date: string;
  id: string;
  is_overdue: boolean;
  issued_at: string;
  kind: InvoiceKind;
  number: string;
  status: InvoiceStatus;
  total: Money;
  vehicle: VehicleSummary;
  work_order_id: string;
};
export type InvoicePage = {
  items: InvoiceListItem[];
  next_cursor?: string | null;
  total_amount?: Money | null;
  /** Null unless an open status, a start date, a customer or an order bounds the list. */
  total_count?: number | null;
};
export type CreditedInvoice = {
  id: string;
  number: string;
  reason: string;
};
export type InvoiceLine = {
  description: string;
  description_ar?: string | null;
  kind?: LineKind | null;
  line_total: Money;
  /** The stock part that the line bills. */
  part_id?: string | null;
  qty: Quantity;
  /** Informational: the document's tax is rounded once and can differ from the sum of these. */
  tax: Money;
  taxable: boolean;
  unit_price: Money;
};
export type AppliedPrepayment = {
  id: string;
  issued_at: string;
  number: string;
  tax: Money;
  /** 0 when none of the approved work was taxable. */
  tax_rate: Quantity;
  total: Money;
};
export type InvoiceTitle =
  | "invoice"
  | "tax_invoice"
  | "simplified_tax_invoice"
  | "prepayment_invoice"
  | "credit_note";
export type Invoice = {
  balance: Money;
  /** The credit note of a void invoice. */
  credit_note_id?: string | null;
  credit_note_number?: string | null;
  credited_invoice?: CreditedInvoice | null;
  currency: string;
  customer_id: string;
  /** The customer's current language, for messages. */
  customer_locale: Locale;
  customer_name: string;
  discount: Money;
  due_date: string;
  /** False when the seller has no tax number and the rate is 0. */
  has_tax_row: boolean;
  id: string;
  is_overdue: boolean;
  issued_at: string;
  kind: InvoiceKind;
  lines: InvoiceLine[];
  minor_units: number;
  number: string;
  paid: Money;
  /** Payments, reversals and refunds, oldest first. */
  payments: Payment[];
  prepaid: Money;
  prepayments: AppliedPrepayment[];
  /** The Base64 TLV of a Saudi document's QR code. */
  qr_payload?: string | null;
  seller_name: string;
  status: InvoiceStatus;
  /** The sum of the lines, before the discount. */
  subtotal: Money;
  tax: Money;
  tax_name: string;
  tax_rate: Quantity;
  title: InvoiceTitle;
  total: Money;
  vehicle: VehicleSummary;
  void_reason?: string | null;
  work_order_id: string;
  work_order_number: number;
};
export type InvoiceVoidRequest = {
  reason: string;
};
export type MembershipStatus = "pending" | "active" | "removed";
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
export type ProfileUpdate = {
  display_name?: string | null;
  locale?: Locale | null;
};
export type OwnedWorkshop = {
  id: string;
  name: string;
};
export type DeletionPreview = {
  requires_password: boolean;
  /** Each has to get another owner, or close with the deletion. */
  solely_owned_workshops: OwnedWorkshop[];
};
export type AccountDeletion = {
  /** Closes the workshops that have no other owner. Without it they refuse the deletion. */
  close_workshops?: boolean;
  /** Required if the account has a password. */
  password?: string | null;
};
export type EmailVerification = {
  code: string;
};
export type NewIdentity = {
  /** Apple's code from a native iOS sign-in. */
  authorization_code?: string | null;
  id_token: string;
  nonce: string;
  provider: IdentityProvider;
};
export type PasswordChange = {
  /** Required if the account has a password. */
  current_password?: string | null;
  new_password: string;
};
export type SignInMethods = {
  has_password: boolean;
  providers: IdentityProvider[];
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
  /** The time of the latest join request. */
  created_at: string;
  display_name: string;
  email: string;
  email_verified: boolean;
  id: string;
  monthly_base?: Money | null;
  open_task_count: number;
  roles: Role[];
  status: MembershipStatus;
  user_id: string;
  workshop_id: string;
};
export type MembershipPage = {
  items: Membership[];
  next_cursor?: string | null;
  total_count: number;
};
export type JoinKind = "staff" | "customer";
export type JoinResult = {
  /** The membership's id, or the customer's for a link code. */
  id: string;
  kind: JoinKind;
  /** `pending` for staff, `active` for a customer. */
  status: MembershipStatus;
  workshop_id: string;
  workshop_name: string;
};
export type JoinRequest = {
  /** A workshop code of 8 characters, or a customer link code of 6. */
  code: string;
};
export type MembershipUpdate = {
  monthly_base?: string | null;
  /** Giving roles to a pending member approves the request. */
  roles?: Role[] | null;
  status?: MembershipStatus | null;
};
export type NotificationKind =
  | "job_assigned"
  | "inspection_finished"
  | "estimate_sent"
  | "estimate_approved"
  | "estimate_partly_approved"
  | "estimate_declined"
  | "part_requested"
  | "part_issued"
  | "part_rejected"
  | "part_short"
  | "vehicle_ready"
  | "join_requested";
export type Notification = {
  created_at: string;
  id: string;
  is_read: boolean;
  kind: NotificationKind;
  /** The membership of a join request. */
  membership_id?: string | null;
  /** The name of the part, or of the person who asks to join. */
  subject?: string | null;
  subject_ar?: string | null;
  vehicle?: VehicleSummary | null;
  work_order_id?: string | null;
  work_order_number?: number | null;
};
export type NotificationPage = {
  items: Notification[];
  next_cursor?: string | null;
  /** Counts up to 100. */
  unread_count: number;
};
export type NotificationSelection = {
  /** Selects one notification. Without it, all are selected. */
  notification_id?: string | null;
};
export type NewPartRequest = {
  part_id: string;
  qty: string;
  work_order_id: string;
};
export type PartRequestRejection = {
  reason?: string | null;
};
export type PartReturn = {
  /** The default is all that has not been returned. */
  qty?: string | null;
  reason?: string | null;
};
export type NewPart = {
  cost: string;
  min_level: string;
  name: string;
  name_ar?: string | null;
  /** The opening stock. */
  on_hand: string;
  price: string;
  sku: string;
  unit?: PartUnit | null;
};
export type PartUpdate = {
  cost?: string | null;
  min_level?: string | null;
  name?: string | null;
  name_ar?: string | null;
  price?: string | null;
  sku?: string | null;
  unit?: PartUnit | null;
};
export type StockAdjustmentMode = "count" | "add" | "remove";
export type StockAdjustment = {
  mode: StockAdjustmentMode;
  qty: string;
  reason: string;
};
export type StockMovementKind =
  "opening" | "issue" | "return" | "receive" | "adjust";
export type StockMovement = {
  actor_name?: string | null;
  id: string;
  kind: StockMovementKind;
  occurred_at: string;
  on_hand_after: Quantity;
  part_request_id?: string | null;
  /** Negative when stock leaves the store. */
  qty: Quantity;
  reason?: string | null;
  returnable_qty?: Quantity | null;
  supplier_name?: string | null;
  supplier_order_id?: string | null;
  unit_cost: Money;
  work_order_number?: number | null;
};
export type StockMovementPage = {
  items: StockMovement[];
  next_cursor?: string | null;
};
export type PaymentListItem = {
  /** Negative for a reversal or refund. */
  amount: Money;
  customer_name: string;
  id: string;
  invoice_id: string;
  invoice_number: string;
  kind: PaymentKind;
  method: PaymentMethod;
  receipt_no: string;
  received_at: string;
};
export type PaymentPage = {
  items: PaymentListItem[];
  next_cursor?: string | null;
  total_amount?: Money | null;
  /** Null without `from`. */
  total_count?: number | null;
};
export type PaymentReversalRequest = {
  reason: string;
};
export type PayrollEntry = {
  additions: Money;
  /** The member's `monthly_base` when the entry was generated. */
  base: Money;
  deductions: Money;
  display_name: string;
  id: string;
  membership_id: string;
  month: string;
  net: Money;
  note?: string | null;
  paid_at?: string | null;
  roles: Role[];
};
export type PayrollPage = PayrollSummary & {
  items: PayrollEntry[];
  next_cursor?: string | null;
};
export type PayrollMonth = {
  /** `YYYY-MM`. */
  month: string;
};
export type PayrollEntryUpdate = {
  additions?: string | null;
  deductions?: string | null;
  note?: string | null;
};
export type PortalOrder = {
  closed_at?: string | null;
  complaint: string;
  created_at: string;
  id: string;
  number: number;
  odometer: number;
  promised_at?: string | null;
  stage: Stage;
  vehicle: VehicleSummary;
  workshop: PortalWorkshop;
};
export type PendingEstimate = {
  expires_at: string;
  token: string;
  total: Money;
  vehicle: VehicleSummary;
  workshop: PortalWorkshop;
};
export type PortalInvoice = {
  id: string;
  is_overdue: boolean;
  issued_at: string;
  kind: InvoiceKind;
  number: string;
  status: InvoiceStatus;
  total: Money;
  vehicle: VehicleSummary;
  workshop: PortalWorkshop;
};
export type PortalVehicle = {
  /** The vehicle's latest check-in under its present owner. */
  last_visit_at?: string | null;
  vehicle: VehicleSummary;
  workshop: PortalWorkshop;
};
export type PortalHome = {
  /** Whether a workshop shows the caller single orders only, until it confirms the account. */
  has_unconfirmed_link: boolean;
  open_orders: PortalOrder[];
  pending_estimates: PendingEstimate[];
  recent_invoices: PortalInvoice[];
  /** The caller's vehicles that are not in `open_orders`. */
  vehicles: PortalVehicle[];
  workshops: PortalWorkshop[];
};
export type PortalInvoicePage = {
  items: PortalInvoice[];
  next_cursor?: string | null;
};
export type PortalInvoiceDetail = {
  invoice: Invoice;
  workshop: PortalWorkshop;
};
export type PortalOrderPage = {
  items: PortalOrder[];
  next_cursor?: string | null;
};
export type ApprovedLine = {
  description: string;
  description_ar?: string | null;
  id: string;
  kind: LineKind;
  line_total: Money;
  qty: Quantity;
  taxable: boolean;
  unit_price: Money;
};
export type ApprovedWork = {
  lines: ApprovedLine[];
  subtotal: Money;
  tax: Money;
  /** The rate of the latest approved estimate. */
  tax_rate: Quantity;
  total: Money;
};
export type PhotoKind = "checkin" | "inspection";
export type Photo = {
  id: string;
  inspection_item_id?: string | null;
  kind: PhotoKind;
  taken_at: string;
  thumbnail_url: string;
  /** A signed path, relative to the API's address. */
  url: string;
};
export type InspectionItem = {
  checklist_item_id?: string | null;
  id: string;
  name: string;
  name_ar?: string | null;
  note?: string | null;
  photos: MediaUrls[];
  position: number;
  rating: InspectionRating;
  section?: string | null;
  section_ar?: string | null;
};
export type PortalOrderDetail = {
  approved_work: ApprovedWork;
  check_in_photos: Photo[];
  inspection_items: InspectionItem[];
  invoices: PortalInvoice[];
  order: PortalOrder;
  pending_estimate?: PendingEstimate | null;
};
export type CustomerMatch = {
  id: string;
  name: string;
  phone?: string | null;
};
export type InvoiceMatch = {
  currency: string;
  customer_name: string;
  id: string;
  issued_at: string;
  kind: InvoiceKind;
  minor_units: number;
  number: string;
  time_zone: string;
  total: Money;
};
export type PartMatch = {
  id: string;
  name: string;
  name_ar?: string | null;
  on_hand: Quantity;
  sku: string;
};
export type VehicleMatch = {
  customer_name: string;
  vehicle: VehicleSummary;
};
export type WorkOrderMatch = {
  created_at: string;
  id: string;
  number: number;
  stage: Stage;
  time_zone: string;
  vehicle: VehicleSummary;
};
export type SearchResults = {
  customers: CustomerMatch[];
  invoices: InvoiceMatch[];
  /** True when the query has fewer than three characters, so older records were not searched. */
  is_partial: boolean;
  parts: PartMatch[];
  vehicles: VehicleMatch[];
  work_orders: WorkOrderMatch[];
};
export type ReorderLine = {
  cost: Money;
  part: PartSummary;
  qty: Quantity;
};
export type Supplier = {
  id: string;
  is_archived: boolean;
  name: string;
  /** Orders that are submitted and not yet received. */
  open_order_count: number;
  phone?: string | null;
};
export type ReorderSuggestion = {
  lines: ReorderLine[];
  supplier?: Supplier | null;
};
export type ReportFigures = Period & {
  approval_rate?: Quantity | null;
  average_invoice?: Money | null;
  /** Payments less reversals and refunds. */
  collections: Money;
  collections_by_method: MethodAmount[];
  /** The cost of parts issued less returned. */
  parts_cost: Money;
  /** The stock parts' share of `revenue`, less `parts_cost`. */
  parts_margin: Money;
  /** Final invoices net of tax, less their credit notes. */
  revenue: Money;
  tax_collected: Money;
};
export type ReportInterval = "day" | "week" | "month" | "year";
export type PartUsage = {
  cost: Money;
  name: string;
  name_ar?: string | null;
  part_id: string;
  qty: Quantity;
  sku: string;
  unit: PartUnit;
};
export type ReceivableGroup = {
  amount: Money;
  invoice_count: number;
  max_days_overdue?: number | null;
  min_days_overdue?: number | null;
};
export type TechnicianWork = {
  display_name: string;
  membership_id: string;
  task_count: number;
  /** Leaves out the time that a colleague spent on a task before it was reassigned. */
  worked_seconds: number;
};
export type Report = ReportFigures & {
  interval: ReportInterval;
  /** Issued less returned, by descending cost. */
  parts_usage: PartUsage[];
  previous: ReportFigures;
  /** Open balances as of today, whatever the period. */
  receivables: ReceivableGroup[];
  /** The figures of each interval of the period, oldest first. */
  series: ReportFigures[];
  technicians: TechnicianWork[];
};
export type ReportDocument = {
  /** What the document adds to the metric. Negative for a credit note. */
  amount: Money;
  customer_name: string;
  id: string;
  issued_at: string;
  kind: InvoiceKind;
  number: string;
};
export type ReportDocumentPage = {
  items: ReportDocument[];
  next_cursor?: string | null;
  total_amount: Money;
};
export type ServicePackageLine = {
  description: string;
  description_ar?: string | null;
  kind: LineKind;
  /** Null when the part has since been archived. */
  part_id?: string | null;
  part_on_hand?: Quantity | null;
  qty: Quantity;
  taxable: boolean;
  unit_price: Money;
};
export type ServicePackage = {
  id: string;
  lines: ServicePackageLine[];
  name: string;
  name_ar?: string | null;
};
export type ServicePackageList = {
  items: ServicePackage[];
};
export type NewEstimateLine = {
  description: string;
  description_ar?: string | null;
  /** The inspection item whose rating, note and photos the customer sees with this line. */
  inspection_item_id?: string | null;
  kind: LineKind;
  /** The stock part that approval requests from the store. */
  part_id?: string | null;
  qty: string;
  taxable: boolean;
  unit_price: string;
};
export type ServicePackageInput = {
  /** A package belongs to no order, so its lines have no `inspection_item_id`. */
  lines: NewEstimateLine[];
  name: string;
  name_ar?: string | null;
};
export type ServicePackageUpdate = {
  /** Replaces every line. */
  lines?: NewEstimateLine[] | null;
  name?: string | null;
  name_ar?: string | null;
};
export type SupplierBillStatus = "unpaid" | "overdue" | "paid";
export type SupplierBill = {
  amount: Money;
  due_date: string;
  id: string;
  paid_at?: string | null;
  reference: string;
  status: SupplierBillStatus;
  supplier_id: string;
  supplier_name: string;
  supplier_order_id?: string | null;
  supplier_order_number?: number | null;
};
export type SupplierBillPage = {
  items: SupplierBill[];
  next_cursor?: string | null;
  total_amount?: Money | null;
  /** The totals are given for unpaid and overdue bills only. */
  total_count?: number | null;
};
export type SupplierBillInput = {
  amount: string;
  due_date: string;
  /** The supplier's own number for the bill, unique per supplier. */
  reference: string;
  supplier_id: string;
  /** One of that supplier's orders. */
  supplier_order_id?: string | null;
};
export type SupplierBillUpdate = {
  amount?: string | null;
  due_date?: string | null;
  reference?: string | null;
  supplier_id?: string | null;
  supplier_order_id?: string | null;
};
export type SupplierOrderLine = {
  /** The ordered unit cost. */
  cost: Money;
  id: string;
  part: PartSummary;
  part_id: string;
  qty: Quantity;
  received_qty: Quantity;
  total: Money;
};
export type SupplierOrderDetail = SupplierOrder & {
  lines: SupplierOrderLine[];
};
export type SupplierOrderDraftLine = {
  cost: string;
  part_id: string;
  qty: string;
};
export type SupplierOrderDraft = {
  lines: SupplierOrderDraftLine[];
  supplier_id: string;
};
export type SupplierOrderUpdate = {
  /** Replaces every line. */
  lines?: SupplierOrderDraftLine[] | null;
  supplier_id?: string | null;
};
export type SupplierReceiptLine = {
  /** The unit cost on delivery. The default is the ordered cost. */
  cost?: string | null;
  /** Chooses between lines of the same part. The default fills them from the first. */
  line_id?: string | null;
  part_id: string;
  qty: string;
};
export type SupplierReceipt = {
  /** The default is everything outstanding, at the ordered costs. */
  lines?: SupplierReceiptLine[] | null;
};
export type SupplierPage = {
  items: Supplier[];
  next_cursor?: string | null;
};
export type NewSupplier = {
  name: string;
  phone?: string | null;
};
export type SupplierUpdate = {
  name?: string | null;
  phone?: string | null;
};
export type Task = {
  description: string;
  description_ar?: string | null;
  done_at?: string | null;
  id: string;
  /** The approved estimate line that bills the task. */
  line_id?: string | null;
  started_at?: string | null;
  status: TaskStatus;
  technician_id?: string | null;
  technician_name?: string | null;
  work_order_id: string;
  /** The time of the finished work intervals, without the running one. */
  worked_seconds: number;
};
export type TaskAssignee = {
  /** Null leaves the task unassigned. */
  technician_id?: string | null;
};
export type ActionTime = {
  /** The time of a write that was queued offline. The default is the current time. */
  occurred_at?: string | null;
};
export type Technician = {
  display_name: string;
  /** The membership id. */
  id: string;
  /** False for an owner without the technician role. */
  is_technician: boolean;
  open_task_count: number;
};
export type TechnicianList = {
  items: Technician[];
};
export type NewVehicle = VehicleDetails & {
  customer_id: string;
  /** A client-chosen id. Repeating it returns the stored vehicle. */
  id?: string | null;
};
export type VehicleUpdate = {
  colour?: string | null;
  make?: string | null;
  model?: string | null;
  plate?: string | null;
  vin?: string | null;
  year?: number | null;
};
export type DeclinedLine = {
  declined_at: string;
  description: string;
  description_ar?: string | null;
  id: string;
  kind: LineKind;
  line_total: Money;
  /** Null when the part has since been archived. */
  part_id?: string | null;
  qty: Quantity;
  taxable: boolean;
  unit_price: Money;
  work_order_id: string;
  work_order_number: number;
};
export type DeclinedLineList = {
  items: DeclinedLine[];
};
export type VehicleTransfer = {
  /** The new owner. */
  customer_id: string;
};
export type VehicleVisitLine = {
  description: string;
  description_ar?: string | null;
  id: string;
};
export type VehicleVisit = {
  complaint: string;
  created_at: string;
  customer_id: string;
  customer_name: string;
  /** The id of the work order. */
  id: string;
  /** The work and parts that the customer approved. */
  lines: VehicleVisitLine[];
  number: number;
  odometer: number;
  stage: Stage;
};
export type VehicleVisitPage = {
  items: VehicleVisit[];
  next_cursor?: string | null;
};
export type WorkOrderPage = {
  items: WorkOrderSummary[];
  next_cursor?: string | null;
  /** Null for a list that spans the workshop's whole history. */
  total_count?: number | null;
};
export type WorkOrderView =
  | "open"
  | "delivered_today"
  | "late"
  | "awaiting_estimate"
  | "stalled_estimate"
  | "unassigned_tasks"
  | "ready_to_invoice"
  | "delivered_without_invoice";
export type DamageType = "scratch" | "dent" | "crack" | "missing";
export type VehicleView = "top" | "front" | "rear" | "left" | "right";
export type DamageMark = {
  note?: string | null;
  type: DamageType;
  view: VehicleView;
  /** A fraction of the outline's width from its left edge, in every language. */
  x: number;
  /** A fraction of the outline's height from its top edge. */
  y: number;
};
export type CheckedInWorkOrder = {
  complaint: string;
  created_at: string;
  customer_id: string;
  damage_marks: DamageMark[];
  fuel_level: number;
  id: string;
  is_possible_duplicate: boolean;
  number: number;
  odometer: number;
  priority: number;
  promised_at?: string | null;
  stage: Stage;
  technician_id?: string | null;
  vehicle_id: string;
};
export type NewWorkOrder = {
  /** Keeps and flags the check-in of a vehicle that has an open order, instead of refusing it. */
  allow_duplicate?: boolean | null;
  /** The appointment that this check-in fulfils. */
  appointment_id?: string | null;
  complaint: string;
  damage_marks?: DamageMark[] | null;
  /** In eighths of a tank. */
  fuel_level: number;
  /** A client-chosen id. Repeating it returns the stored order. */
  id?: string | null;
  /** The time of a check-in that was queued offline. */
  occurred_at?: string | null;
  odometer: number;
  /** 0 is normal, 1 high, and 2 or more urgent. */
  priority?: number | null;
  promised_at?: string | null;
  /** A membership id. The default is the only technician, else the owner if they work alone. */
  technician_id?: string | null;
  vehicle_id: string;
};
export type WorkOrderNote = {
  author_name: string;
  body: string;
  created_at: string;
  id: string;
};
export type OfficeView = {
  approved_total?: Money | null;
  balance?: Money | null;
  cancellation_reason?: string | null;
  customer_locale: Locale;
  customer_phone?: string | null;
  estimate_state?: EstimateState | null;
  has_draft_estimate: boolean;
  /** The final invoice that stands, if any. */
  invoice_id?: string | null;
  payment_state: PaymentState;
  /** Accounts that opened this order's approval link, while the customer has no linked account. */
  unconfirmed_accounts: CustomerAccount[];
};
export type WorkOrderDetail = {
  closed_at?: string | null;
  complaint: string;
  created_at: string;
  customer_id: string;
  customer_name: string;
  damage_marks: DamageMark[];
  /** Eighths of a tank. */
  fuel_level: number;
  id: string;
  inspection_finished_at?: string | null;
  inspection_items: InspectionItem[];
  is_late: boolean;
  is_possible_duplicate: boolean;
  notes: WorkOrderNote[];
  number: number;
  odometer: number;
  /** Absent for a technician. */
  office?: OfficeView;
  part_requests: PartRequest[];
  photos: Photo[];
  priority: number;
  promised_at?: string | null;
  stage: Stage;
  /** A technician gets only their own. */
  tasks: Task[];
  technician_id?: string | null;
  technician_name?: string | null;
  vehicle: VehicleSummary;
  vehicle_id: string;
};
export type WorkOrderUpdate = {
  is_possible_duplicate?: boolean | null;
  /** Higher runs first. The app uses 0 for normal, 1 for high and 2 for urgent. */
  priority?: number | null;
  promised_at?: string | null;
  /** The previous technician's open tasks, and unassigned ones, follow this change. */
  technician_id?: string | null;
};
export type StandingInvoice = {
  balance: Money;
  due_date: string;
  id: string;
  is_overdue: boolean;
  number: string;
  paid: Money;
  status: InvoiceStatus;
  total: Money;
};
export type OrderBilling = {
  /** The approved lines with tax, before any discount. */
  approved_total: Money;
  /** The final invoice's balance or, without one, the approved total less the prepayments. */
  balance: Money;
  final_invoice?: StandingInvoice | null;
  invoice_blocker?: InvoiceErrorCode | null;
  prepaid: Money;
  /** The largest prepayment that can be taken now. */
  prepayment_limit: Money;
};
export type Cancellation = {
  reason: string;
  /** Puts the parts that were issued to the order back in stock. */
  return_parts?: boolean;
};
export type EstimateExpiryReason = "replaced" | "withdrawn" | "cancelled";
export type EstimateLine = {
  decision: LineDecision;
  description: string;
  description_ar?: string | null;
  id: string;
  inspection_item_id?: string | null;
  kind: LineKind;
  line_total: Money;
  /** Null when the part has since been archived. */
  part_id?: string | null;
  part_on_hand?: Quantity | null;
  qty: Quantity;
  taxable: boolean;
  unit_price: Money;
  /** Set when staff withdrew the line after its approval. */
  withdrawal_reason?: string | null;
};
export type ResponseChannel = "app" | "web" | "phone" | "message" | "counter";
export type EstimateStatus = "draft" | "sent" | "responded" | "expired";
export type Estimate = {
  correction_reason?: string | null;
  expires_at?: string | null;
  expiry_reason?: EstimateExpiryReason | null;
  has_signature: boolean;
  id: string;
  lines: EstimateLine[];
  /** The member who recorded an answer or a correction. */
  recorded_by_name?: string | null;
  responded_at?: string | null;
  response_channel?: ResponseChannel | null;
  sent_at?: string | null;
  signer_name?: string | null;
  status: EstimateStatus;
  /** The totals cover the lines that are neither declined nor withdrawn. */
  subtotal: Money;
  tax: Money;
  tax_rate: Quantity;
  total: Money;
  version: number;
  viewed_at?: string | null;
};
export type LineCorrection = {
  lines: NewEstimateLine[];
  reason: string;
};
export type LineWithdrawal = {
  reason: string;
};
export type EstimateCustomer = {
  email?: string | null;
  locale: Locale;
  name: string;
};
export type InspectionFinding = {
  id: string;
  name: string;
  name_ar?: string | null;
  note?: string | null;
  rating: InspectionRating;
};
export type UnbilledPart = {
  name: string;
  name_ar?: string | null;
  part_id: string;
  price: Money;
  qty: Quantity;
};
export type EstimateOverview = {
  /** The link that awaits an answer. Only reception receives it, since it can approve work. */
  approval_url?: string | null;
  customer: EstimateCustomer;
  /** The inspection items that are not rated ok, urgent ones first. */
  findings: InspectionFinding[];
  has_invoice: boolean;
  /** Whether the order is delivered and its invoice void, so that it takes a corrected line. */
  is_correction_allowed: boolean;
  /** Every version, newest first. */
  items: Estimate[];
  stage: Stage;
  technician_id?: string | null;
  /** Parts that were requested or issued and are on no approved line. Only reception receives them. */
  unbilled_parts: UnbilledPart[];
  vehicle: VehicleSummary;
  work_order_number: number;
};
export type EstimateDraft = {
  lines: NewEstimateLine[];
  /** The estimate that these lines revise. The request is refused once it has an answer. */
  revised_estimate_id?: string | null;
};
export type RecordedChannel = "phone" | "message" | "counter";
export type RecordedEstimateResponse = {
  /** Every other line is declined. */
  approved_line_ids: string[];
  channel: RecordedChannel;
  signer_name: string;
};
export type SentEstimate = {
  approval_url: string;
  expires_at: string;
  id: string;
  token: string;
  total: Money;
};
export type EstimateDelivery = {
  /** Whether to email the link. The default is true when the customer has an email address. */
  send_email?: boolean | null;
};
export type EstimateSignature = {
  data_url: string;
};
export type WorkOrderEventKind =
  | "checked_in"
  | "stage_changed"
  | "technician_assigned"
  | "priority_changed"
  | "promised_time_changed"
  | "inspection_finished"
  | "estimate_sent"
  | "estimate_viewed"
  | "estimate_responded"
  | "estimate_withdrawn"
  | "line_withdrawn"
  | "line_corrected"
  | "task_added"
  | "task_assigned"
  | "task_started"
  | "task_paused"
  | "task_completed"
  | "task_reopened"
  | "task_cancelled"
  | "part_requested"
  | "part_issued"
  | "part_rejected"
  | "part_returned"
  | "part_short"
  | "invoice_issued"
  | "invoice_voided"
  | "prepayment_received"
  | "payment_received"
  | "payment_reversed"
  | "handover_overridden";
export type WorkOrderEvent = {
  /** Null when a customer acted through an approval link without an account. */
  actor_name?: string | null;
  id: number;
  kind: WorkOrderEventKind;
  /** The member who was assigned, or whose task or part request this is. */
  member_name?: string | null;
  occurred_at: string;
  reason?: string | null;
  stage?: Stage | null;
  subject?: string | null;
  subject_ar?: string | null;
};
export type WorkOrderEventPage = {
  items: WorkOrderEvent[];
  next_cursor?: string | null;
};
export type UnratedItem = {
  checklist_item_id: string;
  /** The id that the item takes when it is rated. It is the same on every device, so photos that
    were queued offline find their item. */
  id: string;
  name: string;
  name_ar?: string | null;
  position: number;
  section: string;
  section_ar?: string | null;
};
export type Inspection = {
  complaint: string;
  finished_at?: string | null;
  items: InspectionItem[];
  stage: Stage;
  unrated_items: UnratedItem[];
  vehicle: VehicleSummary;
  work_order_id: string;
};
export type Handover = {
  /** Lets an owner hand over an order that is not invoiced or not paid. */
  override_reason?: string | null;
};
export type InspectionItemInput = {
  checklist_item_id?: string | null;
  /** A client-chosen id. Repeating it updates the stored item. */
  id?: string | null;
  name?: string | null;
  /** Omitted keeps the stored note; blank removes it. */
  note?: string | null;
  rating: InspectionRating;
};
export type InspectionRatings = {
  items: InspectionItemInput[];
  /** The time of a write that was queued offline. It does not replace a later rating. */
  occurred_at?: string | null;
};
export type PartDiscrepancy = {
  name: string;
  name_ar?: string | null;
  part_id: string;
  qty: Quantity;
};
export type InvoiceWarnings = {
  approved_tax_rate?: Quantity | null;
  /** Parts that left the store and are on no approved line. */
  unbilled_parts: PartDiscrepancy[];
  /** Parts that were approved and have not left the store. */
  unissued_parts: PartDiscrepancy[];
};
export type InvoicePreview = {
  /** The total less the prepayments. The invoice is refused while this is negative. */
  amount_due: Money;
  blocker?: InvoiceErrorCode | null;
  customer_id: string;
  customer_name: string;
  discount: Money;
  /** The final invoice, if one already stands. */
  final_invoice_id?: string | null;
  lines: InvoiceLine[];
  payment_terms_days: number;
  prepaid: Money;
  subtotal: Money;
  tax: Money;
  tax_name: string;
  tax_rate: Quantity;
  total: Money;
  vehicle: VehicleSummary;
  warnings: InvoiceWarnings;
  work_order_number: number;
};
export type NewInvoice = {
  /** Applies before tax. Send this or `discount_percent`. */
  discount_amount?: string | null;
  discount_percent?: string | null;
  /** The total that the user saw. The request is refused if the invoice would have another. */
  expected_total?: string | null;
};
export type NewWorkOrderNote = {
  body: string;
};
export type NewPhoto = {
  /** The inspection item that the photo shows. Without one, it is a check-in photo. */
  inspection_item_id?: string | null;
  /** The id from `POST /media`, which becomes the photo's. Repeating it returns the stored photo. */
  media_id: string;
  taken_at?: string | null;
};
export type QuickJob = {
  service_package_ids: string[];
  /** Who approved at the counter. */
  signer_name: string;
  /** The default is the order's technician. */
  technician_id?: string | null;
};
export type NewTask = {
  description: string;
  /** The default is the order's technician. */
  technician_id?: string | null;
};
export type WorkshopInput = {
  address?: AddressUpdate | null;
  commercial_registration?: string | null;
  /** An ISO 3166 code. A preset from `GET /countries` fills the omitted settings. */
  country?: string | null;
  /** An ISO 4217 code. */
  currency?: string | null;
  locale?: Locale | null;
  /** An upload of this workshop, from `POST /media`. */
  logo_media_id?: string | null;
  name?: string | null;
  odometer_unit?: OdometerUnit | null;
  phone?: string | null;
  tax_name?: string | null;
  tax_number?: string | null;
  tax_rate?: string | null;
  /** An IANA time zone name. */
  time_zone?: string | null;
};
export type CurrencyLock = {
  /** True after the first sent estimate, invoice, supplier bill or payroll entry. */
  is_locked: boolean;
};
export type TaxProfileUpdate = {
  address?: AddressUpdate | null;
  commercial_registration?: string | null;
  tax_number?: string | null;
};
export const {
  useListAppointmentDaysQuery,
  useLazyListAppointmentDaysQuery,
  useListAppointmentsQuery,
  useLazyListAppointmentsQuery,
  useCreateAppointmentMutation,
  useGetAppointmentQuery,
  useLazyGetAppointmentQuery,
  useUpdateAppointmentMutation,
  useCancelAppointmentMutation,
  useListAssignmentsQuery,
  useLazyListAssignmentsQuery,
  useSignInWithAppleMutation,
  useSignInWithGoogleMutation,
  useSignInMutation,
  useSignOutMutation,
  useResetPasswordMutation,
  useSendPasswordResetCodeMutation,
  useSendProviderEmailCodeMutation,
  useListIdentityProvidersQuery,
  useLazyListIdentityProvidersQuery,
  useRefreshSessionMutation,
  useRegisterUserMutation,
  useListChecklistItemsQuery,
  useLazyListChecklistItemsQuery,
  useCreateChecklistItemMutation,
  useDeleteChecklistItemMutation,
  useUpdateChecklistItemMutation,
  useReorderChecklistMutation,
  useListCountriesQuery,
  useLazyListCountriesQuery,
  useListCustomersQuery,
  useLazyListCustomersQuery,
  useCreateCustomerMutation,
  useGetCustomerQuery,
  useLazyGetCustomerQuery,
  useDeleteCustomerMutation,
  useUpdateCustomerMutation,
  useConfirmCustomerAccountMutation,
  useUnlinkCustomerAccountMutation,
  useCreateLinkCodeMutation,
  useRecordCustomerPaymentMutation,
  useGetCustomerStatementQuery,
  useLazyGetCustomerStatementQuery,
  useGetCustomerStatementDocumentQuery,
  useLazyGetCustomerStatementDocumentQuery,
  useGetApprovalQuery,
  useLazyGetApprovalQuery,
  useLinkApprovalMutation,
  useRespondToEstimateMutation,
  useMarkApprovalViewedMutation,
  useExportArchiveQuery,
  useLazyExportArchiveQuery,
  useExportCustomersQuery,
  useLazyExportCustomersQuery,
  useExportImportTemplateQuery,
  useLazyExportImportTemplateQuery,
  useExportInvoicesQuery,
  useLazyExportInvoicesQuery,
  useExportPartsQuery,
  useLazyExportPartsQuery,
  useExportPaymentsQuery,
  useLazyExportPaymentsQuery,
  useExportReportQuery,
  useLazyExportReportQuery,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useGetHomeQuery,
  useLazyGetHomeQuery,
  useImportCustomersMutation,
  useImportPartsMutation,
  useGetImportProgressQuery,
  useLazyGetImportProgressQuery,
  useListInvoicesQuery,
  useLazyListInvoicesQuery,
  useGetInvoiceQuery,
  useLazyGetInvoiceQuery,
  useGetInvoiceDocumentQuery,
  useLazyGetInvoiceDocumentQuery,
  useRecordPaymentMutation,
  useVoidInvoiceMutation,
  useGetInvoiceXmlQuery,
  useLazyGetInvoiceXmlQuery,
  useGetMeQuery,
  useLazyGetMeQuery,
  useUpdateProfileMutation,
  usePreviewAccountDeletionQuery,
  useLazyPreviewAccountDeletionQuery,
  useDeleteAccountMutation,
  useVerifyEmailMutation,
  useSendVerificationCodeMutation,
  useAddIdentityMutation,
  useChangePasswordMutation,
  useGetSignInMethodsQuery,
  useLazyGetSignInMethodsQuery,
  useUploadMediaMutation,
  useDownloadMediaQuery,
  useLazyDownloadMediaQuery,
  useListMembershipsQuery,
  useLazyListMembershipsQuery,
  useJoinWorkshopMutation,
  useGetMembershipQuery,
  useLazyGetMembershipQuery,
  useUpdateMembershipMutation,
  useWithdrawJoinRequestMutation,
  useListMyPartRequestsQuery,
  useLazyListMyPartRequestsQuery,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useMarkNotificationsReadMutation,
  useListPartRequestsQuery,
  useLazyListPartRequestsQuery,
  useCreatePartRequestMutation,
  useCancelPartRequestMutation,
  useIssuePartRequestMutation,
  useRejectPartRequestMutation,
  useReturnPartRequestMutation,
  useListPartsQuery,
  useLazyListPartsQuery,
  useCreatePartMutation,
  useGetPartQuery,
  useLazyGetPartQuery,
  useUpdatePartMutation,
  useAdjustPartStockMutation,
  useArchivePartMutation,
  useListStockMovementsQuery,
  useLazyListStockMovementsQuery,
  useRestorePartMutation,
  useListPaymentsQuery,
  useLazyListPaymentsQuery,
  useGetReceiptDocumentQuery,
  useLazyGetReceiptDocumentQuery,
  useReversePaymentMutation,
  useListPayrollQuery,
  useLazyListPayrollQuery,
  useGeneratePayrollMutation,
  usePayPayrollMutation,
  useGetPayrollEntryQuery,
  useLazyGetPayrollEntryQuery,
  useDeletePayrollEntryMutation,
  useUpdatePayrollEntryMutation,
  useGetPayslipDocumentQuery,
  useLazyGetPayslipDocumentQuery,
  usePayPayrollEntryMutation,
  useReopenPayrollEntryMutation,
  useGetPortalHomeQuery,
  useLazyGetPortalHomeQuery,
  useListPortalInvoicesQuery,
  useLazyListPortalInvoicesQuery,
  useGetPortalInvoiceQuery,
  useLazyGetPortalInvoiceQuery,
  useGetPortalInvoiceDocumentQuery,
  useLazyGetPortalInvoiceDocumentQuery,
  useListPortalOrdersQuery,
  useLazyListPortalOrdersQuery,
  useGetPortalOrderQuery,
  useLazyGetPortalOrderQuery,
  useGetPortalReceiptDocumentQuery,
  useLazyGetPortalReceiptDocumentQuery,
  useSearchOwnRecordsQuery,
  useLazySearchOwnRecordsQuery,
  useGetReorderSuggestionQuery,
  useLazyGetReorderSuggestionQuery,
  useGetReportQuery,
  useLazyGetReportQuery,
  useListReportDocumentsQuery,
  useLazyListReportDocumentsQuery,
  useSearchWorkshopQuery,
  useLazySearchWorkshopQuery,
  useListServicePackagesQuery,
  useLazyListServicePackagesQuery,
  useCreateServicePackageMutation,
  useDeleteServicePackageMutation,
  useUpdateServicePackageMutation,
  useGetStageCountsQuery,
  useLazyGetStageCountsQuery,
  useListSupplierBillsQuery,
  useLazyListSupplierBillsQuery,
  useCreateSupplierBillMutation,
  useGetSupplierBillQuery,
  useLazyGetSupplierBillQuery,
  useDeleteSupplierBillMutation,
  useUpdateSupplierBillMutation,
  usePaySupplierBillMutation,
  useReopenSupplierBillMutation,
  useListSupplierOrdersQuery,
  useLazyListSupplierOrdersQuery,
  useCreateSupplierOrderMutation,
  useGetSupplierOrderQuery,
  useLazyGetSupplierOrderQuery,
  useUpdateSupplierOrderMutation,
  useCancelSupplierOrderMutation,
  useCloseSupplierOrderMutation,
  useReceiveSupplierOrderMutation,
  useSubmitSupplierOrderMutation,
  useListSuppliersQuery,
  useLazyListSuppliersQuery,
  useCreateSupplierMutation,
  useGetSupplierQuery,
  useLazyGetSupplierQuery,
  useUpdateSupplierMutation,
  useArchiveSupplierMutation,
  useRestoreSupplierMutation,
  useAssignTaskMutation,
  useCancelTaskMutation,
  useCompleteTaskMutation,
  usePauseTaskMutation,
  useReopenTaskMutation,
  useStartTaskMutation,
  useListTechniciansQuery,
  useLazyListTechniciansQuery,
  useCreateVehicleMutation,
  useGetVehicleQuery,
  useLazyGetVehicleQuery,
  useDeleteVehicleMutation,
  useUpdateVehicleMutation,
  useListDeclinedLinesQuery,
  useLazyListDeclinedLinesQuery,
  useTransferVehicleMutation,
  useListVehicleVisitsQuery,
  useLazyListVehicleVisitsQuery,
  useListWorkOrdersQuery,
  useLazyListWorkOrdersQuery,
  useCreateWorkOrderMutation,
  useGetWorkOrderQuery,
  useLazyGetWorkOrderQuery,
  useUpdateWorkOrderMutation,
  useGetOrderBillingQuery,
  useLazyGetOrderBillingQuery,
  useCancelWorkOrderMutation,
  useRecordCorrectedLinesMutation,
  useWithdrawEstimateLineMutation,
  useListEstimatesQuery,
  useLazyListEstimatesQuery,
  useSaveEstimateMutation,
  useRecordEstimateResponseMutation,
  useSendEstimateMutation,
  useGetEstimateSignatureQuery,
  useLazyGetEstimateSignatureQuery,
  useWithdrawEstimateMutation,
  useListWorkOrderEventsQuery,
  useLazyListWorkOrderEventsQuery,
  useFinishInspectionMutation,
  useHandOverWorkOrderMutation,
  useGetInspectionQuery,
  useLazyGetInspectionQuery,
  useRateInspectionItemsMutation,
  useGetInvoicePreviewQuery,
  useLazyGetInvoicePreviewQuery,
  useIssueInvoiceMutation,
  useGetJobCardDocumentQuery,
  useLazyGetJobCardDocumentQuery,
  useAddWorkOrderNoteMutation,
  useAddPhotoMutation,
  useDeletePhotoMutation,
  useRecordPrepaymentMutation,
  useStartQuickJobMutation,
  useCreateTaskMutation,
  useGetWorkshopQuery,
  useLazyGetWorkshopQuery,
  useUpdateWorkshopMutation,
  useCloseWorkshopMutation,
  useRegenerateWorkshopCodeMutation,
  useGetCurrencyLockQuery,
  useLazyGetCurrencyLockQuery,
  useUpdateTaxProfileMutation,
  useCreateWorkshopMutation,
} = injectedRtkApi;
