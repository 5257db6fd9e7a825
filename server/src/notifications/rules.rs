//! Which work order events notify whom.

use super::enums::NotificationKind;
use crate::memberships::enums::Role;
use crate::work_orders::enums::{Stage, WorkOrderEventKind};
use crate::work_orders::events::EventDetails;

#[derive(Default)]
pub struct Recipients {
    /// Members who hold one of these roles. Owners stand in when nobody holds any.
    pub roles: &'static [Role],
    /// The member whom the event names, or else the order's technician.
    pub includes_technician: bool,
    pub includes_customer: bool,
}

pub fn select_notification(
    event_kind: WorkOrderEventKind,
    details: &EventDetails<'_>,
) -> Option<(NotificationKind, Recipients)> {
    use NotificationKind as Kind;
    use WorkOrderEventKind as Event;

    let technician = Recipients {
        includes_technician: true,
        ..Recipients::default()
    };
    let front_desk = Recipients {
        roles: &[Role::Owner, Role::Reception],
        ..Recipients::default()
    };
    Some(match event_kind {
        Event::TechnicianAssigned | Event::TaskAssigned | Event::TaskAdded
            if details.membership_id.is_some() =>
        {
            (Kind::JobAssigned, technician)
        }
        Event::EstimateSent => (
            Kind::EstimateSent,
            Recipients {
                includes_customer: true,
                ..Recipients::default()
            },
        ),
        Event::EstimateResponded => (
            Kind::EstimateAnswered,
            Recipients {
                includes_technician: true,
                ..front_desk
            },
        ),
        Event::PartRequested => (
            Kind::PartRequested,
            Recipients {
                roles: &[Role::Storekeeper],
                ..Recipients::default()
            },
        ),
        Event::PartIssued => (Kind::PartIssued, technician),
        Event::PartRejected => (Kind::PartRejected, technician),
        Event::PartShort => (
            Kind::PartShort,
            Recipients {
                roles: &[Role::Owner],
                ..technician
            },
        ),
        Event::StageChanged if details.stage == Some(Stage::Ready) => (
            Kind::VehicleReady,
            Recipients {
                includes_customer: true,
                ..front_desk
            },
        ),
        _ => return None,
    })
}

/// Tells whether a notification of `kind` shows the event's subject, which is then a part's name.
pub fn has_subject(kind: NotificationKind) -> bool {
    use NotificationKind::{PartIssued, PartRejected, PartRequested, PartShort};
    matches!(kind, PartRequested | PartIssued | PartRejected | PartShort)
}
