//! Tuning of glibc's allocator.

/// Makes glibc return large buffers to the kernel when they are freed. By default it raises its
/// mmap threshold after the first one and keeps later ones in per-thread heaps, where
/// fragmentation retains most of the 19 MiB of every password hash.
pub fn configure_allocator() {
    #[cfg(all(target_os = "linux", target_env = "gnu"))]
    {
        const MMAP_THRESHOLD_BYTES: libc::c_int = 1024 * 1024;
        // SAFETY: `mallopt` takes no pointers, and sets the parameter under the allocator's lock.
        unsafe {
            libc::mallopt(libc::M_MMAP_THRESHOLD, MMAP_THRESHOLD_BYTES);
            libc::mallopt(libc::M_TRIM_THRESHOLD, 2 * MMAP_THRESHOLD_BYTES);
        }
    }
}
