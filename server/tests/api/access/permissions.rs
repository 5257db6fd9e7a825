//! Who may call each operation, written down independently of the handlers.

#[derive(Clone, Copy, PartialEq)]
pub enum Permission {
    /// Needs no session: it is public, or a token in the request is the credential.
    Anyone,
    SignedIn,
    /// An active member who is an owner or holds one of these roles.
    Staff(&'static [&'static str]),
}

pub const STAFF_ROLES: &[&str] = &["reception", "technician", "storekeeper", "accountant"];

/// Each permission with its operation ids, separated by white space.
const PERMISSIONS: &[(Permission, &str)] = &[
    (
        Permission::Anyone,
        "get_health list_countries download_media register_user sign_in sign_out refresh_session
         get_approval mark_approval_viewed respond_to_estimate send_password_reset_code
         reset_password list_identity_providers sign_in_with_google sign_in_with_apple
         send_provider_email_code",
    ),
    (
        Permission::SignedIn,
        "get_me create_workshop join_workshop withdraw_join_request link_approval
         search_own_records update_profile change_password send_verification_code verify_email
         get_sign_in_methods add_identity preview_account_deletion delete_account
         list_notifications mark_notifications_read get_portal_home list_portal_orders
         get_portal_order list_portal_invoices get_portal_invoice get_portal_invoice_document
         get_portal_receipt_document",
    ),
    (
        Permission::Staff(STAFF_ROLES),
        "get_workshop search_workshop",
    ),
    (
        Permission::Staff(&[]),
        "export_archive get_home update_workshop get_currency_lock regenerate_workshop_code close_workshop
         list_memberships get_membership update_membership reopen_payroll_entry
         create_service_package update_service_package delete_service_package
         create_checklist_item update_checklist_item delete_checklist_item reorder_checklist",
    ),
    (
        Permission::Staff(&["reception"]),
        "import_customers export_customers
         create_customer update_customer delete_customer create_link_code confirm_customer_account
         unlink_customer_account create_vehicle update_vehicle delete_vehicle transfer_vehicle
         list_appointments list_appointment_days create_appointment get_appointment
         update_appointment cancel_appointment create_work_order update_work_order
         cancel_work_order hand_over_work_order create_task assign_task cancel_task list_technicians
         save_estimate send_estimate withdraw_estimate record_estimate_response
         withdraw_estimate_line record_corrected_lines list_declined_lines start_quick_job
         list_service_packages",
    ),
    (
        Permission::Staff(&["technician"]),
        "list_assignments start_task pause_task complete_task list_my_part_requests",
    ),
    (
        Permission::Staff(&["storekeeper"]),
        "import_parts export_parts
         create_part update_part archive_part restore_part adjust_part_stock list_stock_movements
         list_part_requests issue_part_request reject_part_request return_part_request
         update_supplier archive_supplier restore_supplier create_supplier_order
         update_supplier_order submit_supplier_order receive_supplier_order close_supplier_order
         cancel_supplier_order get_reorder_suggestion",
    ),
    (
        Permission::Staff(&["accountant"]),
        "export_invoices export_payments export_report
         update_tax_profile get_invoice_preview issue_invoice record_prepayment list_invoices
         get_invoice get_invoice_document get_invoice_xml void_invoice record_payment
         record_customer_payment reverse_payment list_payments get_receipt_document
         get_customer_statement get_customer_statement_document get_report list_report_documents
         list_supplier_bills create_supplier_bill get_supplier_bill update_supplier_bill
         delete_supplier_bill pay_supplier_bill reopen_supplier_bill list_payroll generate_payroll
         pay_payroll get_payroll_entry update_payroll_entry delete_payroll_entry pay_payroll_entry
         get_payslip_document",
    ),
    (
        Permission::Staff(&["reception", "accountant"]),
        "list_customers get_customer get_vehicle list_vehicle_visits list_work_orders
         get_stage_counts get_job_card_document
         list_estimates get_estimate_signature get_order_billing",
    ),
    (
        Permission::Staff(&["reception", "technician"]),
        "upload_media add_photo delete_photo add_work_order_note reopen_task list_checklist_items
         get_inspection rate_inspection_items finish_inspection",
    ),
    (
        Permission::Staff(&["reception", "technician", "accountant"]),
        "get_work_order list_work_order_events",
    ),
    (
        Permission::Staff(&["reception", "technician", "storekeeper"]),
        "list_parts get_part",
    ),
    (
        Permission::Staff(&["technician", "storekeeper"]),
        "create_part_request cancel_part_request",
    ),
    (Permission::Staff(&["reception", "storekeeper"]), "export_import_template get_import_progress"),
    (
        Permission::Staff(&["storekeeper", "accountant"]),
        "list_suppliers create_supplier get_supplier list_supplier_orders get_supplier_order",
    ),
];

pub fn list_permissions() -> impl Iterator<Item = (&'static str, Permission)> {
    PERMISSIONS.iter().flat_map(|(permission, operation_ids)| {
        operation_ids
            .split_whitespace()
            .map(|operation_id| (operation_id, *permission))
    })
}

pub fn find_permission(operation_id: &str) -> Option<Permission> {
    list_permissions()
        .find(|(id, _)| *id == operation_id)
        .map(|(_, permission)| permission)
}
