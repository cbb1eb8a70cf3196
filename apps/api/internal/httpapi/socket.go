package httpapi

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"ttobak/api/internal/auth"
	"ttobak/api/internal/httpapi/contract"
	"ttobak/api/internal/realtime"
	"ttobak/api/internal/subject"
)

const (
	socketAuthenticationTimeout = 10 * time.Second
	socketWriteTimeout          = 10 * time.Second
	socketPingInterval          = 45 * time.Second
	socketReadTimeout           = 2 * socketPingInterval
	socketBufferByteCount       = 256
	maxSocketMessageByteCount   = 2 << 10

	closeCodeInvalidRequest = 4400
	closeCodeInvalidSession = 4401
)

// openSocket handles GET /ws.
func (h *Handlers) openSocket(c *gin.Context) {
	upgrader := websocket.Upgrader{
		ReadBufferSize:  socketBufferByteCount,
		WriteBufferSize: socketBufferByteCount,
		// Credentials come in the first message, never in cookies, so a foreign origin gains nothing.
		CheckOrigin: func(*http.Request) bool { return true },
		Error:       func(_ http.ResponseWriter, _ *http.Request, _ int, err error) { abortWithInvalidRequest(c, err) },
	}
	c.Status(http.StatusSwitchingProtocols)
	connection, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return
	}
	// Returning now frees the request's goroutine and buffers, which outweigh an idle socket.
	go h.serveSocket(connection)
}

// serveSocket is the connection's only writer.
func (h *Handlers) serveSocket(connection *websocket.Conn) {
	defer connection.Close()
	ctx, cancel := context.WithCancel(context.Background())
	defer cancel()

	sender, err := h.authenticateSocket(ctx, connection)
	if err != nil {
		writeCloseMessage(connection, err)
		return
	}
	ctx, topics := h.Hub.Subscribe(ctx, sender.subject, sender.session.ID)
	go func() {
		defer cancel()
		readUntilClosed(connection)
	}()
	writeCloseMessage(connection, writeInvalidations(ctx, connection, topics))
}

func (h *Handlers) authenticateSocket(ctx context.Context, connection *websocket.Conn) (caller, error) {
	deadline := time.Now().Add(socketAuthenticationTimeout)
	ctx, cancel := context.WithDeadline(ctx, deadline)
	defer cancel()
	connection.SetReadLimit(maxSocketMessageByteCount)
	if err := connection.SetReadDeadline(deadline); err != nil {
		return caller{}, err
	}

	var message contract.SocketAuthentication
	if err := connection.ReadJSON(&message); err != nil || !message.Type.Valid() || message.InstallID == uuid.Nil {
		return caller{}, errInvalidRequest
	}
	if message.Token == nil {
		return caller{subject: subject.ForInstall(message.InstallID)}, nil
	}
	return h.authenticateUser(ctx, *message.Token)
}

// readUntilClosed processes pongs, and returns when the client disconnects, stops answering pings
// or sends a second message.
func readUntilClosed(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(socketReadTimeout)) }
	connection.SetPongHandler(extendDeadline)
	if extendDeadline("") == nil {
		_, _, _ = connection.NextReader()
	}
}

// writeInvalidations returns the reason why the stream ended.
func writeInvalidations(ctx context.Context, connection *websocket.Conn, topics <-chan realtime.Topic) error {
	pingTicker := time.NewTicker(socketPingInterval)
	defer pingTicker.Stop()

	err := writeMessage(connection, contract.SocketReady{Type: contract.SocketReadyTypeReady})
	for err == nil {
		select {
		case topic := <-topics:
			err = writeMessage(connection, contract.SocketInvalidation{
				Type:  contract.SocketInvalidationTypeInvalidate,
				Topic: contract.SocketTopic(topic),
			})
		case <-pingTicker.C:
			err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout))
		case <-ctx.Done():
			err = context.Cause(ctx)
		}
	}
	return err
}

func writeMessage(connection *websocket.Conn, message any) error {
	if err := connection.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return connection.WriteJSON(message)
}

// writeCloseMessage ignores a write error, since the client may be gone already.
func writeCloseMessage(connection *websocket.Conn, cause error) {
	code := websocket.CloseTryAgainLater
	switch {
	case errors.Is(cause, errInvalidRequest):
		code = closeCodeInvalidRequest
	case errors.Is(cause, auth.ErrInvalidSession), errors.Is(cause, realtime.ErrSessionEnded):
		code = closeCodeInvalidSession
	}
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(socketWriteTimeout))
}
