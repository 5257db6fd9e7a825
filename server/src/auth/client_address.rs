use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::HeaderMap;
use axum::http::request::Parts;
use derive_more::Display;

use crate::http::{ApiError, ApiResult};
use crate::state::AppState;

/// One subscriber controls a whole /64 network.
const IPV6_NETWORK_MASK: u128 = u128::MAX << 64;

/// Extractor for the address that rate limits count a request against.
#[derive(Clone, Copy, Debug, Display, PartialEq)]
pub struct ClientAddress(IpAddr);

impl ClientAddress {
    pub fn is_loopback(self) -> bool {
        self.0.is_loopback()
    }

    /// Each trusted proxy appends its peer to `X-Forwarded-For`; the client writes what is before.
    fn resolve(peer: IpAddr, headers: &HeaderMap, trusted_proxy_count: usize) -> Self {
        let values = headers.get_all("x-forwarded-for").iter();
        let mut entries = values.flat_map(|value| value.as_bytes().split(|byte| *byte == b','));
        let forwarded_address = trusted_proxy_count
            .checked_sub(1)
            .and_then(|index| parse_address(entries.nth_back(index)?));
        match forwarded_address.unwrap_or(peer).to_canonical() {
            IpAddr::V6(address) if !address.is_loopback() => {
                Self(Ipv6Addr::from_bits(address.to_bits() & IPV6_NETWORK_MASK).into())
            }
            address => Self(address),
        }
    }
}

fn parse_address(entry: &[u8]) -> Option<IpAddr> {
    let text = str::from_utf8(entry).ok()?.trim();
    let address_with_port = text.parse().map(|address: SocketAddr| address.ip());
    address_with_port.or_else(|_| text.parse()).ok()
}

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let ConnectInfo(peer) = ConnectInfo::<SocketAddr>::from_request_parts(parts, state)
            .await
            .map_err(ApiError::internal)?;
        let trusted_proxy_count = state.settings.trusted_proxy_count;
        Ok(Self::resolve(
            peer.ip(),
            &parts.headers,
            trusted_proxy_count,
        ))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn resolve_address(forwarded_for: &str, trusted_proxy_count: usize) -> String {
        let mut headers = HeaderMap::new();
        headers.insert("x-forwarded-for", forwarded_for.parse().unwrap());
        let peer = "192.0.2.1".parse().unwrap();
        ClientAddress::resolve(peer, &headers, trusted_proxy_count).to_string()
    }

    #[test]
    fn header_is_ignored_without_trusted_proxies() {
        assert_eq!(resolve_address("203.0.113.9", 0), "192.0.2.1");
    }

    #[test]
    fn entries_before_the_trusted_proxies_are_ignored() {
        let header = "198.51.100.1, 203.0.113.9, 192.0.2.2";
        assert_eq!(resolve_address(header, 2), "203.0.113.9");
    }

    #[test]
    fn invalid_entry_falls_back_to_the_peer() {
        assert_eq!(resolve_address("unknown", 1), "192.0.2.1");
    }

    #[test]
    fn ipv6_loopback_stays_loopback() {
        assert_eq!(resolve_address("::1", 1), "::1");
    }

    #[test]
    fn ipv6_addresses_count_by_network() {
        assert_eq!(
            resolve_address("[2001:db8:0:1::7]:443", 1),
            "2001:db8:0:1::"
        );
    }
}
