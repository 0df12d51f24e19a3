.shell {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: safe center;
  gap: 40px;
  min-height: 0;
  padding: 16px;
  background: #dfe7ea;
  color: #17292f;
  font: 14px/20px Inter-Regular;
}

.shell iframe {
  flex: none;
  max-height: calc(100vh - 84px);
  padding: 18px 0;
  border: 8px solid #17292f;
  border-radius: 44px;
  background: #f4f7f8;
}

@media (prefers-color-scheme: dark) {
  .shell iframe {
    background: #0c171b;
  }
}

.shell aside {
  flex: none;
  width: 300px;
  max-height: 100%;
  overflow-y: auto;
  scrollbar-width: thin;
}

.shell section {
  display: grid;
  gap: 8px;
  margin-bottom: 8px;
  padding: 12px 16px;
  border-radius: 16px;
  background: white;
}

.shell h2 {
  margin: 0;
  font: 15px/22px Inter-SemiBold;
}

.shell p {
  margin: 0;
  color: #4f6068;
  overflow-wrap: anywhere;
}

.shell label,
.shell .row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.shell .buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.shell code {
  display: block;
  text-align: right;
  user-select: all;
}

.shell button,
.shell select {
  padding: 4px 10px;
  border: 1px solid #0b7a92;
  border-radius: 8px;
  background: white;
  color: #096a80;
  font: 13px/18px Inter-SemiBold;
  cursor: pointer;
}
