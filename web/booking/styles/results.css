.notice {
  display: flex;
  gap: 10px;
  padding: 12px 14px;
  border-radius: var(--radius-input);
  font-size: 0.875rem;
  font-weight: 600;
}

.verdict {
  display: grid;
  justify-items: center;
  gap: 6px;
  padding: 12px 0 4px;
  text-align: center;
}

.verdict p {
  max-width: 26rem;
  color: var(--muted);
}

.disc {
  width: 64px;
  height: 64px;
  margin-bottom: 14px;
  border-radius: 50%;
  box-shadow: 0 0 0 8px var(--wash);
  font-size: 24px;
  animation: pop 0.4s cubic-bezier(0.3, 1.6, 0.6, 1);
}

@keyframes pop {
  from {
    transform: scale(0.4);
  }
}

.ticket {
  border: 1px solid var(--line);
  border-radius: var(--radius-compact);
  background:
    radial-gradient(120px 70px at 100% 100%, var(--tint) 99%, transparent),
    var(--wash);
}

.ticket div {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 14px;
  padding: 12px 14px;
}

.ticket div + div {
  border-top: 1px dashed var(--line);
}

.ticket p {
  flex: 1 8rem;
}

.ticket strong {
  margin-left: auto;
}

.ticket time {
  display: block;
  font-size: 1.375rem;
  line-height: 1.2;
}

.neutral time {
  text-decoration: line-through;
}

.leaf {
  width: 3.5rem;
  padding-top: 2px;
  overflow: hidden;
  border: 1px solid var(--fill);
  border-radius: var(--radius-input);
  background: var(--fill);
  color: var(--on-fill);
  font-size: 0.75rem;
  font-weight: 700;
  text-align: center;
}

.leaf b {
  display: block;
  margin-top: 2px;
  background: var(--card);
  color: var(--text);
  font-size: 1.5rem;
}

.skeleton::before,
.skeleton::after {
  content: '';
  display: block;
  height: 124px;
  border-radius: var(--radius-compact);
  background: var(--border);
  animation: pulse 0.8s alternate infinite;
}

.skeleton::after {
  height: 300px;
  margin-top: 16px;
}

@keyframes pulse {
  from {
    opacity: 0.3;
  }
}
