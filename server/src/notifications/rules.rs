//! Which work order events notify whom, and which notifications they resolve.

use uuid::Uuid;

use super::enums::NotificationKind as Kind;
use crate::memberships::enums::Role;
use crate::work_orders::enums::{Stage, WorkOrderEventKind as Event};
use crate::work_orders::events::EventDetails;

/// A filter on an order's notifications. A field that is `None` matches all.
#[derive(Default)]
pub struct Resolved<'a> {
    pub kinds: Option<&'static [Kind]>,
    pub membership_id: Option<Uuid>,
    pub subject: Option<&'a str>,
}

pub struct Recipients {
    /// Members who hold one of these roles. Owners stand in when nobody holds any.
    pub roles: &'static [Role],
    /// The member whom the event names, or else the order's technician.
    pub includes_technician: bool,
    pub includes_customer: bool,
}

const NOBODY: Recipients = Recipients {
    roles: &[],
    includes_technician: false,
    includes_customer: false,
};
const TECHNICIAN: Recipients = Recipients {
    includes_technician: true,
    ..NOBODY
};
const FRONT_DESK: Recipients = Recipients {
    roles: &[Role::Owner, Role::Reception],
    ..NOBODY
};
pub const CUSTOMER: Recipients = Recipients {
    includes_customer: true,
    ..NOBODY
};

/// `notify_estimate_response` announces an answer, since its kind depends on the decisions.
pub fn select_notification(event_kind: Event, details: &EventDetails<'_>) -> Option<Kind> {
    Some(match event_kind {
        Event::TechnicianAssigned | Event::TaskAssigned | Event::TaskAdded
            if details.membership_id.is_some() =>
        {
            Kind::JobAssigned
        }
        Event::InspectionFinished => Kind::InspectionFinished,
        Event::EstimateSent => Kind::EstimateSent,
        Event::PartRequested => Kind::PartRequested,
        Event::PartIssued => Kind::PartIssued,
        Event::PartRejected => Kind::PartRejected,
        Event::PartShort => Kind::PartShort,
        Event::StageChanged if details.stage == Some(Stage::Ready) => Kind::VehicleReady,
        _ => return None,
    })
}

pub fn select_recipients(kind: Kind) -> Recipients {
    match kind {
        Kind::JobAssigned | Kind::PartIssued | Kind::PartRejected => TECHNICIAN,
        Kind::InspectionFinished => FRONT_DESK,
        Kind::EstimateSent => CUSTOMER,
        Kind::EstimateApproved | Kind::EstimatePartlyApproved | Kind::EstimateDeclined => {
            Recipients {
                includes_technician: true,
                ..FRONT_DESK
            }
        }
        Kind::PartRequested => Recipients {
            roles: &[Role::Storekeeper],
            ..NOBODY
        },
        Kind::PartShort => Recipients {
            roles: &[Role::Owner],
            ..TECHNICIAN
        },
        Kind::VehicleReady => Recipients {
            roles: &[Role::Owner, Role::Reception, Role::Accountant],
            ..CUSTOMER
        },
        Kind::JoinRequested => Recipients {
            roles: &[Role::Owner],
            ..NOBODY
        },
    }
}

/// Returns the order's unread notifications that ask for what the event has just done.
pub fn select_resolved<'a>(event_kind: Event, details: &EventDetails<'a>) -> Option<Resolved<'a>> {
    let select_kinds = |kinds| Resolved {
        kinds: Some(kinds),
        ..Resolved::default()
    };
    Some(match event_kind {
        Event::TaskStarted | Event::TaskCompleted | Event::InspectionFinished => Resolved {
            membership_id: details.membership_id,
            ..select_kinds(&[Kind::JobAssigned])
        },
        Event::EstimateSent | Event::EstimateResponded | Event::EstimateWithdrawn => {
            select_kinds(&[Kind::InspectionFinished, Kind::EstimateSent])
        }
        Event::PartIssued | Event::PartRejected => Resolved {
            subject: details.subject,
            ..select_kinds(&[Kind::PartRequested, Kind::PartShort])
        },
        Event::StageChanged if details.stage >= Some(Stage::Delivered) => Resolved::default(),
        _ => return None,
    })
}

/// Tells whether a notification of `kind` shows the event's subject, which is then a part's name.
pub fn has_subject(kind: Kind) -> bool {
    matches!(
        kind,
        Kind::PartRequested | Kind::PartIssued | Kind::PartRejected | Kind::PartShort
    )
}
