package backup

import (
	"errors"
	"fmt"
	"log/slog"
	"os"
	"path"

	"github.com/google/uuid"
)

const (
	directoryMode = 0o700
	fileMode      = 0o600
)

// FileStore keeps files at <user id>/<file id> under one root directory.
type FileStore struct {
	root   *os.Root
	logger *slog.Logger
}

// OpenFileStore opens directory, and creates it if it is missing.
func OpenFileStore(directory string, logger *slog.Logger) (*FileStore, error) {
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return nil, fmt.Errorf("create STORAGE_DIRECTORY: %w", err)
	}
	root, err := os.OpenRoot(directory)
	if err != nil {
		return nil, fmt.Errorf("open STORAGE_DIRECTORY: %w", err)
	}
	return &FileStore{root: root, logger: logger}, nil
}

// Close releases the root directory.
func (f *FileStore) Close() error {
	return f.root.Close()
}

// writeFile stores content durably under a new file id.
func (f *FileStore) writeFile(userID uuid.UUID, content []byte) (uuid.UUID, error) {
	fileID := uuid.New()
	filePath := getFilePath(userID, fileID)
	temporaryPath := filePath + ".tmp"
	if err := f.writeAndRename(temporaryPath, filePath, content); err != nil {
		f.removePath(temporaryPath)
		return uuid.Nil, fmt.Errorf("%w: %w", ErrStorageUnavailable, err)
	}
	return fileID, nil
}

func (f *FileStore) writeAndRename(temporaryPath, filePath string, content []byte) error {
	directory := path.Dir(filePath)
	if err := f.root.MkdirAll(directory, directoryMode); err != nil {
		return err
	}
	if err := f.root.WriteFile(temporaryPath, content, fileMode); err != nil {
		return err
	}
	if err := f.syncPath(temporaryPath); err != nil {
		return err
	}
	if err := f.root.Rename(temporaryPath, filePath); err != nil {
		return err
	}
	return f.syncPath(directory)
}

func (f *FileStore) syncPath(name string) error {
	file, err := f.root.Open(name)
	if err != nil {
		return err
	}
	return errors.Join(file.Sync(), file.Close())
}

func (f *FileStore) readFile(userID, fileID uuid.UUID) ([]byte, error) {
	content, err := f.root.ReadFile(getFilePath(userID, fileID))
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrStorageUnavailable, err)
	}
	return content, nil
}

func (f *FileStore) removeFiles(userID uuid.UUID, fileIDs []uuid.UUID) {
	for _, fileID := range fileIDs {
		f.removePath(getFilePath(userID, fileID))
	}
}

func (f *FileStore) removeUserDirectory(userID uuid.UUID) {
	f.removePath(userID.String())
}

// removePath only logs a failure: no row references the path, and DeleteOrphanedFiles tries again.
func (f *FileStore) removePath(name string) {
	if err := f.root.RemoveAll(name); err != nil {
		f.logger.Warn("could not remove unreferenced file", "error", err)
	}
}

func getFilePath(userID, fileID uuid.UUID) string {
	return path.Join(userID.String(), fileID.String())
}
