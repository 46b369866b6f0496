"""The pure merge of a sync batch into stored rows."""
