INSERT INTO users (id, email, created_at)
VALUES ('aaaaaaaa-0000-4000-8000-000000000001', 'fan@example.com', '2026-03-10T10:00:00Z');

INSERT INTO card_backups (user_id, card_id, revision, file_id, content_hash, byte_count, photo_id, updated_at)
VALUES
    ('aaaaaaaa-0000-4000-8000-000000000001', 'cccccccc-0000-4000-8000-000000000001', 3,
     'ffffffff-0000-4000-8000-000000000001', '\xce9d5597eb6e00a4539a0e09b8b8e526f3e0ab3dc27e8cfab335ab8abff0f90c', 191,
     'dddddddd-0000-4000-8000-000000000001', '2026-03-10T10:00:00Z'),
    ('aaaaaaaa-0000-4000-8000-000000000001', 'cccccccc-0000-4000-8000-000000000002', 2,
     NULL, NULL, 0, NULL, '2026-03-10T10:00:00Z');

INSERT INTO card_photos (user_id, card_id, photo_id, file_id, byte_count, is_referenced, created_at)
VALUES ('aaaaaaaa-0000-4000-8000-000000000001', 'cccccccc-0000-4000-8000-000000000001',
        'dddddddd-0000-4000-8000-000000000001', 'ffffffff-0000-4000-8000-000000000002', 383, true,
        '2026-03-10T10:00:00Z');
